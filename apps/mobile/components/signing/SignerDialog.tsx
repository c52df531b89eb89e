import { signableRules, type SignatureRequest } from '@treile/domain';
import type { ReactElement } from 'react';
import { contentFor, takeSignature, type Signing } from '@/hooks/signables';
import { SignatureDialog } from './SignatureDialog';
import { StatementView } from './StatementView';

interface SignerDialogProps extends Signing {
  signer: SignatureRequest;
  title?: string;
  onClose: () => void;
}

export function SignerDialog({ signer, title, onClose, ...signing }: SignerDialogProps): ReactElement {
  const content = contentFor(signing, signer);
  const rut = content.parties[signer.workerId ?? '']?.rut ?? signer.signerRut;
  return (
    <SignatureDialog
      title={title ?? signableRules[signing.kind].title}
      signer={{ name: signer.signerName, rut }}
      onSign={(signature) => takeSignature(signing, signer, signature)}
      onClose={onClose}
    >
      <StatementView content={content} forSigner />
    </SignatureDialog>
  );
}
