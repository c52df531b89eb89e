import {
  accidentLabel,
  counted,
  dotted,
  hasPendingUrgentSteps,
  mustStopAndNotify,
  type Accident,
} from '@treile/domain';
import type { ReactElement } from 'react';
import { SignatureDialog } from '@/components/signing/SignatureDialog';
import { Notice } from '@/components/ui/Notice';
import { accidentTarget, reportContent } from '@/hooks/accidents';
import { useUser } from '@/hooks/account';
import { signAsUser } from '@/hooks/signing';

interface SignReportDialogProps {
  accident: Accident;
  onClose: () => void;
}

function listReportGaps(accident: Accident): string[] {
  return [
    hasPendingUrgentSteps(accident) && 'Falta anotar la suspensión o los avisos a la autoridad.',
    mustStopAndNotify(accident) &&
      accident.lostDays + accident.chargedDays === 0 &&
      'Aún no tiene días perdidos ni días cargo.',
    accident.statements.some(({ signed }) => !signed) && 'Hay declaraciones sin firmar.',
  ].filter((gap) => gap !== false);
}

export function SignReportDialog({ accident, onClose }: SignReportDialogProps): ReactElement {
  const user = useUser();
  const { nodes, statements, actions } = accident;
  const gaps = listReportGaps(accident);
  const summaryLines = [
    dotted(accidentLabel(accident), accident.workerName),
    dotted(
      counted(nodes.length, 'hecho'),
      counted(statements.length, 'declaración', 'declaraciones'),
      counted(actions.length, 'medida'),
    ),
    'Una vez firmado, el informe no se puede modificar.',
  ];
  return (
    <SignatureDialog
      title="Firmar el informe OIRL"
      signer={user}
      onSign={(signature) =>
        signAsUser('accident.sign', accidentTarget(accident), user, signature, reportContent(accident))
      }
      onClose={onClose}
    >
      <Notice icon="lock" text={summaryLines.join('\n')} />
      {gaps.length > 0 && <Notice tone="warning" text={`${gaps.join(' ')} El informe lo dirá.`} />}
    </SignatureDialog>
  );
}
