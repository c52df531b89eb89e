import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button, type Action } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useColors, useGutter } from '@/hooks/appearance';

interface UnpublishedBarProps {
  publishAction: Action;
}

/** Goes below the rows, so that its appearing on the first edit moves nothing. */
export function UnpublishedBar({ publishAction }: UnpublishedBarProps): ReactElement {
  const themedStyle = { backgroundColor: useColors().tones.info.soft, paddingLeft: useGutter() };
  return (
    <Row style={[styles.bar, themedStyle]}>
      <AppText variant="small" tone="info" grow>
        Hay cambios sin publicar.
      </AppText>
      <Button {...publishAction} kind="plain" />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: 'auto', paddingRight: 8 },
});
