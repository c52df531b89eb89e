import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useColors } from '@/hooks/appearance';
import { keepInstalled } from '@/services/installation';

/** The app never restarts by itself under someone who is typing. */
export function NewReleaseNotice(): ReactElement | null {
  const [release, setRelease] = useState<{ open: () => void }>();
  const { soft } = useColors().tones.info;
  useEffect(() => keepInstalled((open) => setRelease({ open })), []);
  if (!release) return null;
  return (
    <Row role="status" style={[styles.notice, { backgroundColor: soft }]}>
      <AppText variant="small" tone="info" grow>
        Hay una versión nueva de Treile. Su trabajo se conserva al actualizar.
      </AppText>
      <Button kind="plain" label="Actualizar" onPress={release.open} />
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingLeft: 16, paddingRight: 8 },
});
