import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { READING_WIDTH } from '@/constants/Layout';
import { useDesktop, useGutter } from '@/hooks/appearance';
import { Column } from './Column';
import { Row } from './Row';

interface PageProps {
  /** Beside the content on a desktop, and after it on a phone. */
  aside?: ReactNode;
  /** Keeps a single column at a width that reads well. */
  narrow?: boolean;
  children: ReactNode;
}

/** Room under the content for a floating button. */
export const PAGE_END_SPACE = 88;

/** The scrolling body of a screen. */
export function Page({ aside, narrow, children }: PageProps): ReactElement {
  const desktop = useDesktop();
  const padding = { paddingHorizontal: useGutter(), paddingTop: desktop ? 0 : 16 };
  return (
    <ScrollView
      // A page with no controls must still scroll with a keyboard.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.page, padding, narrow && styles.narrow]}
    >
      <Row top={desktop} gap={desktop ? 24 : 16} style={!desktop && styles.stacked}>
        <Column gap={16} grow={desktop}>
          {children}
        </Column>
        {aside ? (
          <Column gap={16} style={desktop && styles.aside}>
            {aside}
          </Column>
        ) : null}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { paddingBottom: PAGE_END_SPACE },
  narrow: { maxWidth: READING_WIDTH },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  aside: { width: '32%', maxWidth: 420 },
});
