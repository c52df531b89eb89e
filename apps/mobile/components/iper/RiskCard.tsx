import { scoreWords, type IperRow, type Scale } from '@treile/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { LevelBadge } from './LevelBadge';

export interface RiskViewProps {
  row: IperRow;
  scale: Scale;
  /** Why the row is not saved yet. */
  problem?: string;
  handle?: ReactNode;
  menu?: ReactNode;
  onPress?: () => void;
}

export function RiskCard({ row, scale, problem, handle, menu, onPress }: RiskViewProps): ReactElement {
  const { probability, consequence } = scoreWords[scale];
  return (
    <Card role="group" aria-label={row.hazard} style={[styles.card, !handle && styles.bare]}>
      {handle}
      <Touchable role={onPress ? 'button' : 'none'} disabled={!onPress} onPress={onPress} style={styles.body}>
        <AppText variant="strong">{row.hazard}</AppText>
        <AppText>{row.risk}</AppText>
        <Row wrap>
          <LevelBadge {...row} />
          {row.value > 0 && (
            <AppText
              variant="small"
              muted
            >{`${probability[row.probability]} × ${consequence[row.consequence]}`}</AppText>
          )}
        </Row>
        {row.controls ? (
          <AppText variant="small" muted>
            {row.controls}
          </AppText>
        ) : null}
        {problem && <AppText variant="label" tone="danger">{`Sin guardar. ${problem}`}</AppText>}
      </Touchable>
      {menu}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 0, padding: 0, marginHorizontal: 16, marginBottom: 8 },
  bare: { paddingHorizontal: 12 },
  body: { flex: 1, gap: 4, paddingVertical: 12 },
});
