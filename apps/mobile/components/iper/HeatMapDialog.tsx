import { counted, levelLabels, riskLevel, scoresOf, type IperRow, type Scale } from '@treile/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/Layout';
import { levelTones } from '@/constants/Tones';
import { useColors } from '@/hooks/appearance';
import { heatCell } from '@/hooks/iper';

interface HeatMapDialogProps {
  rows: IperRow[];
  scale: Scale;
  onChoose: (cell: string) => void;
  onClose: () => void;
}

export function HeatMapDialog({ rows, scale, onChoose, onClose }: HeatMapDialogProps): ReactElement {
  const { tones } = useColors();
  const scores = scoresOf(scale);
  const square = (probability: number, consequence: number): ReactElement => {
    const level = riskLevel({ probability, consequence });
    const tone = levelTones[level];
    const count = rows.filter((row) => row.probability === probability && row.consequence === consequence).length;
    return (
      <Touchable
        key={consequence}
        aria-label={`Probabilidad ${probability}, consecuencia ${consequence}: ${counted(count, 'riesgo')}`}
        onPress={() => {
          onChoose(heatCell({ probability, consequence }));
          onClose();
        }}
        style={[styles.square, { backgroundColor: tones[tone].soft }]}
      >
        <AppText variant="heading" tone={tone}>
          {count || '·'}
        </AppText>
        <AppText tone={tone} numberOfLines={1} style={styles.word}>
          {levelLabels[level]}
        </AppText>
      </Touchable>
    );
  };
  return (
    <Dialog title="Mapa de calor" onClose={onClose}>
      <AppText muted>
        Riesgos por probabilidad (P) y consecuencia (C). Toque una casilla para ver solo los suyos.
      </AppText>
      <Column gap={4}>
        {[...scores].reverse().map((probability) => (
          <Row key={probability} gap={4}>
            <AppText variant="label" style={styles.axis}>{`P ${probability}`}</AppText>
            {scores.map((consequence) => square(probability, consequence))}
          </Row>
        ))}
        <Row gap={4} style={styles.foot}>
          {scores.map((consequence) => (
            <AppText key={consequence} variant="label" center grow>{`C ${consequence}`}</AppText>
          ))}
        </Row>
      </Column>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  square: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: 64, borderRadius: RADIUS },
  word: { fontSize: 12, lineHeight: 16 },
  axis: { width: 28 },
  foot: { paddingLeft: 32 },
});
