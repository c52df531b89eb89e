import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SubmitContext } from '@/contexts/SubmitContext';
import { useColors, useDesktop, useGutter } from '@/hooks/appearance';
import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { DialogBody, type DialogBodyProps } from './DialogBody';
import { IconButton } from './IconButton';
import { KeyboardAvoider } from './KeyboardAvoider';
import { Row } from './Row';

export interface DialogProps extends DialogBodyProps {
  title: string;
  onClose: () => void;
  /** `tall` keeps its height as the content changes. `full` is for viewers, and does not scroll. */
  size?: 'fit' | 'tall' | 'full';
  footer?: ReactNode;
}

/** A sheet on a phone and a dialog on a desktop. It is open while it is rendered. */
export function Dialog({
  title,
  onClose,
  size = 'fit',
  scrollEnabled,
  submitCount,
  footer,
  children,
}: DialogProps): ReactElement {
  const { surface, border } = useColors();
  const desktop = useDesktop();
  const gutter = useGutter();
  const insets = useSafeAreaInsets();
  const shape = desktop
    ? [styles.dialog, size === 'full' && styles.wide, { marginTop: insets.top, marginBottom: insets.bottom }]
    : [styles.sheet, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }];
  return (
    <AppModal label={title} onClose={onClose}>
      <KeyboardAvoider
        // The keyboard covers the sheet's bottom inset.
        keyboardVerticalOffset={desktop ? 0 : -insets.bottom}
        style={[styles.stage, desktop ? styles.centred : { paddingTop: insets.top + 16 }]}
      >
        <View
          style={[
            styles.panel,
            shape,
            size !== 'fit' && styles.fill,
            { backgroundColor: surface, borderColor: border },
          ]}
        >
          <Row style={[styles.heading, { paddingLeft: gutter }]}>
            <AppText role="heading" aria-level={2} variant="heading" numberOfLines={2} grow>
              {title}
            </AppText>
            <IconButton icon="close" label="Cerrar" onPress={onClose} />
          </Row>
          <SubmitContext value={undefined}>
            {size === 'full' ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <DialogBody scrollEnabled={scrollEnabled} submitCount={submitCount}>
                {children}
              </DialogBody>
            )}
          </SubmitContext>
          {footer ? (
            <Row style={[styles.footer, { paddingHorizontal: gutter, borderColor: border }]}>{footer}</Row>
          ) : null}
        </View>
      </KeyboardAvoider>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { justifyContent: 'center', padding: 32 },
  panel: { flexShrink: 1, width: '100%', overflow: 'hidden' },
  sheet: { borderTopLeftRadius: 16, borderTopRightRadius: 16 },
  dialog: { maxWidth: 520, borderRadius: 12, borderWidth: 1 },
  wide: { maxWidth: 1120 },
  fill: { flex: 1 },
  heading: { padding: 8 },
  footer: { justifyContent: 'flex-end', paddingVertical: 12, borderTopWidth: 1 },
});
