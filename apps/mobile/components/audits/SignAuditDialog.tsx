import { counted, dotted, type Audit } from '@treile/domain';
import type { ReactElement } from 'react';
import { SignatureDialog } from '@/components/signing/SignatureDialog';
import { Notice } from '@/components/ui/Notice';
import { useUser } from '@/hooks/account';
import { auditTarget, contentToSign } from '@/hooks/audits';
import { useNames } from '@/hooks/companies';
import { signAsUser } from '@/hooks/signing';
import { complianceText } from './wording';

interface SignAuditDialogProps {
  audit: Audit;
  onClose: () => void;
}

export function SignAuditDialog({ audit, onClose }: SignAuditDialogProps): ReactElement {
  const user = useUser();
  const nameOf = useNames();
  const compliance = complianceText(audit);
  const result = dotted(
    compliance ? `${compliance} de cumplimiento` : 'Ningún ítem aplica',
    counted(audit.failCount, 'hallazgo'),
  );
  return (
    <SignatureDialog
      title="Firmar y cerrar"
      signer={user}
      onSign={(signature) => signAsUser('audit.sign', auditTarget(audit), user, signature, contentToSign(audit))}
      onClose={onClose}
    >
      <Notice
        icon="lock"
        text={`${dotted(audit.title, nameOf(audit.siteId), audit.subject)}\n${result}\nUna vez firmada, la auditoría no se puede modificar.`}
      />
    </SignatureDialog>
  );
}
