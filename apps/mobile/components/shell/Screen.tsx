import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import Head from 'expo-router/head';
import { use, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useColors, useDesktop } from '@/hooks/appearance';
import { DesktopHeading } from './DesktopHeading';
import type { HeadingProps } from './headingProps';
import { PhoneHeading } from './PhoneHeading';

interface ScreenProps extends HeadingProps {
  children: ReactNode;
}

/** The frame of every screen behind the sign-in. Its children are a `Page` or a list. */
export function Screen({ children, ...heading }: ScreenProps): ReactElement {
  const { title, parent, primary, actions = [] } = heading;
  const desktop = useDesktop();
  const { background, surface, border } = useColors();
  const { bottom, left, right } = useSafeAreaInsets();
  // In a browser the tabs behind stay in the page, where the keyboard would reach them.
  const behind = !useIsFocused() && Platform.OS === 'web';
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined && !desktop;
  const hasFootBar = !desktop && Boolean(parent) && [primary, ...actions].some(Boolean);
  const bottomInset = { marginBottom: hasTabBar || hasFootBar ? 0 : bottom };
  return (
    <View
      role="main"
      style={[
        styles.fill,
        behind && styles.hidden,
        { backgroundColor: background, paddingLeft: left, paddingRight: right },
      ]}
    >
      {Platform.OS === 'web' && (
        <Head>
          <title>{`${title} · Treile`}</title>
        </Head>
      )}
      {desktop ? <DesktopHeading {...heading} /> : <PhoneHeading {...heading} />}
      <View style={[styles.fill, bottomInset]}>{children}</View>
      {!desktop && !parent && primary && <Button {...primary} style={[styles.floating, bottomInset]} />}
      {hasFootBar && (
        <View style={[styles.foot, { paddingBottom: bottom + 12, backgroundColor: surface, borderColor: border }]}>
          <ButtonRow actions={actions} primary={primary} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  floating: {
    position: 'absolute',
    right: 16,
    bottom: 16,
    minHeight: 52,
    borderRadius: 12,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.25)',
  },
  foot: { paddingHorizontal: 16, paddingTop: 12, borderTopWidth: 1 },
});
