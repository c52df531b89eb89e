import {
  BRIEFING_PARTS,
  riskFieldLabels,
  riskNoticeEditSchema,
  toldRiskSchema,
  type RiskNotice,
  type ToldRisk,
} from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormDialog } from '@/components/ui/FormDialog';
import { LinkCard } from '@/components/ui/LinkCard';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { textValues, useForm } from '@/hooks/form';
import { signingTarget } from '@/hooks/signables';
import { enqueue } from '@/services/queue/enqueue';
import { BriefingFields } from './BriefingFields';

interface NoticeEditDialogProps {
  notice: RiskNotice;
  onClose: () => void;
}

const RISK_PARTS = ['risk', 'hazard', 'task', 'controls'] as const;

export function NoticeEditDialog({ notice, onClose }: NoticeEditDialogProps): ReactElement {
  const [opened, setOpened] = useState<number>();
  const form = useForm({
    schema: riskNoticeEditSchema,
    draft: `notice/${notice.id}`,
    initial: { ...textValues(notice, BRIEFING_PARTS), risks: notice.risks },
    save: (edit) =>
      enqueue('risk_notice.edit', signingTarget({ kind: 'risk_notice', record: notice }), edit).then(onClose),
  });
  const { risks } = form.values;
  const replace = (index: number, ...entries: ToldRisk[]): void =>
    form.set({ risks: [...risks.slice(0, index), ...entries, ...risks.slice(index + 1)] });
  const add = (): void => {
    replace(risks.length, textValues(undefined, [...RISK_PARTS]));
    setOpened(risks.length);
  };
  return (
    <FormDialog title="Editar la información" form={form} onClose={onClose}>
      <Section title="Riesgos" action={{ label: 'Agregar riesgo', icon: 'add', onPress: add }}>
        {risks.map((told, index) =>
          index === opened ? (
            <Card key={index} roomy>
              {RISK_PARTS.map((part) => (
                <TextField
                  key={part}
                  label={riskFieldLabels[part]}
                  multiline={part === 'controls'}
                  value={told[part]}
                  onChange={(text) => replace(index, { ...told, [part]: text })}
                />
              ))}
              {risks.length > 1 && (
                <Button kind="plain" label="Quitar este riesgo" destructive onPress={() => replace(index)} />
              )}
            </Card>
          ) : (
            <LinkCard
              key={index}
              title={told.risk || 'Falta el riesgo'}
              detail={told.hazard || 'Falta el peligro'}
              onPress={() => setOpened(index)}
            />
          ),
        )}
        {risks.some((told) => !toldRiskSchema.isValidSync(told)) && (
          <Notice tone="warning" text="Para guardar, cada uno necesita su riesgo y su peligro." />
        )}
      </Section>
      <BriefingFields value={form.values} onChange={form.set} />
    </FormDialog>
  );
}
