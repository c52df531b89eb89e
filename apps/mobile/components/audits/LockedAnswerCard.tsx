import { resultLabels, type Answer } from '@treile/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PhotoStrip } from '@/components/files/PhotoStrip';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, TOUCH } from '@/constants/Layout';
import { resultTones } from '@/constants/Tones';
import { FindingBadges } from './FindingBadges';
import { ItemCard, type NumberedItem } from './ItemCard';

interface LockedAnswerCardProps extends NumberedItem {
  answer: Answer | undefined;
  /** An attempt to change the answer. */
  onPress?: () => void;
}

export function LockedAnswerCard({ answer, onPress, ...numbered }: LockedAnswerCardProps): ReactElement {
  const badge = answer?.result ? (
    <Badge label={resultLabels[answer.result]} tone={resultTones[answer.result]} icon={onPress && 'lock'} />
  ) : (
    <Badge label="Sin responder" />
  );
  return (
    <ItemCard
      {...numbered}
      corner={
        onPress ? (
          <Touchable onPress={onPress} style={styles.result}>
            {badge}
          </Touchable>
        ) : (
          badge
        )
      }
    >
      {answer?.note ? (
        <AppText selectable muted>
          {answer.note}
        </AppText>
      ) : null}
      {answer && <PhotoStrip photoKeys={answer.photoKeys} />}
      {answer?.finding && <FindingBadges finding={answer.finding} />}
    </ItemCard>
  );
}

const styles = StyleSheet.create({
  result: { minHeight: TOUCH, justifyContent: 'center', marginVertical: -12, borderRadius: RADIUS },
});
