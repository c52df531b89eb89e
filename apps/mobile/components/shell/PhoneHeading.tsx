import { dotted } from '@treile/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Progress } from '@/components/ui/Progress';
import { BAR_FONT_SCALE } from '@/constants/Layout';
import { goBack } from '@/hooks/navigation';
import { CompanyButton } from './CompanyButton';
import { HeaderBar } from './HeaderBar';
import type { HeadingProps } from './headingProps';
import { MenuButton } from './MenuButton';

export function PhoneHeading({
  title,
  subtitle,
  parent,
  actions = [],
  menu = [],
  progress,
}: HeadingProps): ReactElement {
  return (
    <>
      <HeaderBar>
        {parent ? (
          <>
            <IconButton icon="back" label="Volver" onPress={() => goBack(parent)} />
            <Column gap={0} grow style={styles.titles}>
              <AppText role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={BAR_FONT_SCALE}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="small" muted numberOfLines={2} maxFontSizeMultiplier={BAR_FONT_SCALE}>
                  {subtitle}
                </AppText>
              ) : null}
            </Column>
          </>
        ) : (
          <CompanyButton caption={dotted(title, subtitle)} />
        )}
        <SyncIndicator />
        <ActionMenu actions={parent ? menu : [...actions, ...menu]} />
        {!parent && <MenuButton />}
      </HeaderBar>
      {progress !== undefined && <Progress label="Avance" value={progress} />}
      <SyncBanner />
    </>
  );
}

const styles = StyleSheet.create({
  titles: { padding: 4 },
});
