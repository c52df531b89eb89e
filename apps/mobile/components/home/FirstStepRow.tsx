import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { TwoLines } from '@/components/ui/TwoLines';
import { RADIUS, TOUCH } from '@/constants/Layout';
import { useColors } from '@/hooks/appearance';

export interface FirstStepRowProps {
  title: string;
  detail: string;
  isDone: boolean;
  onPress: () => void;
}

export function FirstStepRow({ title, detail, isDone, onPress }: FirstStepRowProps): ReactElement {
  const { outline, tones, onStrong } = useColors();
  if (isDone) {
    return (
      <Row gap={12} role="group" aria-label={`${title}: listo`} style={styles.doneRow}>
        <View style={[styles.marker, { backgroundColor: tones.success.strong }]}>
          <Icon name="check" size={14} color={onStrong} />
        </View>
        <AppText muted grow>
          {title}
        </AppText>
      </Row>
    );
  }
  return (
    <Touchable aria-label={title} onPress={onPress} style={styles.pendingRow}>
      <View style={[styles.marker, { borderWidth: 2, borderColor: outline }]} />
      <TwoLines title={title} detail={detail} />
      <Icon name="next" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  doneRow: { minHeight: 36 },
  pendingRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH,
    paddingVertical: 8,
    borderRadius: RADIUS,
  },
  marker: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center', borderRadius: 11 },
});
