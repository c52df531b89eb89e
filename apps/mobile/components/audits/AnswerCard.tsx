import { limits, resultLabels, type Assignment, type Result } from '@treile/domain';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoStrip } from '@/components/files/PhotoStrip';
import { AssignmentDialog } from '@/components/findings/AssignmentDialog';
import { ItemEvidence } from '@/components/readiness/ItemEvidence';
import { Choices } from '@/components/ui/Choices';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SavingInput } from '@/components/ui/SavingInput';
import { Touchable } from '@/components/ui/Touchable';
import { optionsOf } from '@/components/ui/options';
import type { IconName } from '@/constants/Icons';
import { RADIUS, TOUCH } from '@/constants/Layout';
import { resultTones } from '@/constants/Tones';
import { changeAnswer, changePhotos, setResult, useAnswer } from '@/hooks/audits';
import { toast } from '@/services/toast';
import { FindingBadges } from './FindingBadges';
import { ItemCard, type NumberedItem } from './ItemCard';

interface AnswerCardProps extends NumberedItem {
  auditId: string;
}

const resultIcons: Record<Result, IconName> = { complies: 'check', fails: 'close', na: 'notApplicable' };
const resultOptions = optionsOf(resultLabels, resultTones).map((option) => ({
  ...option,
  icon: resultIcons[option.value],
}));

export const AnswerCard = memo(function AnswerCard({ auditId, item, number }: AnswerCardProps): ReactElement {
  const { result, note = '', photoKeys = [], finding } = useAnswer(auditId, item.id) ?? {};
  const [opened, setOpened] = useState(false);
  const [assigning, setAssigning] = useState(false);
  const detailed = opened || result === 'fails' || note !== '' || photoKeys.length > 0;
  const assign = (assignment: Assignment): Promise<void> =>
    changeAnswer(auditId, item.id, (answer) =>
      answer?.finding ? { finding: { ...answer.finding, ...assignment } } : {},
    );
  return (
    <ItemCard
      item={item}
      number={number}
      corner={
        <View style={styles.corner}>
          {!detailed && (
            <IconButton icon="note" tone="info" label="Agregar nota o foto" onPress={() => setOpened(true)} />
          )}
        </View>
      }
    >
      <ItemEvidence itemId={item.id} />
      <Choices
        label="Respuesta"
        value={result}
        options={resultOptions}
        onChange={(chosen) => void setResult(auditId, item.id, chosen).catch(toast.failure)}
      />
      {detailed && (
        <>
          <SavingInput
            label="Nota"
            placeholder={result === 'fails' ? 'Describa el hallazgo' : 'Escriba una nota'}
            multiline
            limit={limits.noteLength}
            value={note}
            onFocus={() => setOpened(true)}
            onSave={(text) => changeAnswer(auditId, item.id, () => ({ note: text }))}
          />
          <PhotoStrip
            photoKeys={photoKeys}
            place={{ auditId, itemId: item.id }}
            onChange={(change) => changePhotos(auditId, item.id, change)}
          />
        </>
      )}
      {finding && (
        <Touchable
          aria-label="Cambiar gravedad, responsable y plazo"
          onPress={() => setAssigning(true)}
          style={styles.finding}
        >
          <FindingBadges finding={finding} />
          <Icon name="edit" size={18} tone="info" />
        </Touchable>
      )}
      {finding && assigning && (
        <AssignmentDialog
          title={`Hallazgo del ítem ${number}`}
          assignment={finding}
          onSave={assign}
          onClose={() => setAssigning(false)}
        />
      )}
    </ItemCard>
  );
});

const styles = StyleSheet.create({
  corner: { width: TOUCH, height: TOUCH, marginVertical: -12, marginRight: -8 },
  finding: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    minHeight: TOUCH,
    marginVertical: -4,
    paddingRight: 8,
    borderRadius: RADIUS,
  },
});
