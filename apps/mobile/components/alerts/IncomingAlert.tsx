import { dotted } from '@treile/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useColors } from '@/hooks/appearance';
import { openAlert, useIncomingAlerts } from '@/hooks/push';

/** Lies over any screen until it is opened or dismissed. A medical alert comes before the others. */
export function IncomingAlert(): ReactElement | null {
  const [notices, dismiss] = useIncomingAlerts();
  const { tones } = useColors();
  const { top } = useSafeAreaInsets();
  const notice = notices.find(({ kind }) => kind === 'medical') ?? notices[0];
  if (!notice) return null;
  const { alertId, kind, title, body } = notice;
  const tone = kind === 'medical' ? 'danger' : 'warning';
  const open = (): void => {
    dismiss(alertId);
    openAlert(alertId);
  };
  return (
    <View style={[styles.place, { top: top + 8 }]}>
      <Card role="alert" style={[styles.card, { backgroundColor: tones[tone].soft, borderColor: tones[tone].strong }]}>
        <Row gap={12}>
          <Icon name={kind === 'medical' ? 'medical' : 'alert'} tone={tone} size={24} />
          <Column gap={0} grow>
            <AppText variant="strong" tone={tone}>
              {dotted(title, notices.length > 1 && `1 de ${notices.length}`)}
            </AppText>
            <AppText numberOfLines={2}>{body}</AppText>
          </Column>
          <IconButton label="Cerrar el aviso" icon="close" onPress={() => dismiss(alertId)} />
        </Row>
        <Button label="Ver la alerta" onPress={open} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: 8, right: 8, alignItems: 'flex-end', pointerEvents: 'box-none' },
  card: { width: '100%', maxWidth: 440, padding: 12 },
});
