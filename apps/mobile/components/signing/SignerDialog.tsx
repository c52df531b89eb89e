import { signableRules, type SignatureRequest } from '@treile/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { contentFor, takeSignature, type Signing } from '@/hooks/signables';
import { SignatureDialog } from './SignatureDialog';
import { StatementView } from './StatementView';

interface SignerDialogProps extends Signing {
  signer: SignatureRequest;
  title?: string;
  /** Leaves this signer's signatures pending and moves on to the next signer. */
  onSkip?: () => void;
  onClose: () => void;
}

export function SignerDialog({ signer, title, onSkip, onClose, ...signing }: SignerDialogProps): ReactElement {
  const content = contentFor(signing, signer);
  const rut = content.parties[signer.workerId ?? '']?.rut ?? signer.signerRut;
  return (
    <SignatureDialog
      title={title ?? signableRules[signing.kind].title}
      signer={{ name: signer.signerName, rut }}
      onSign={(signature) => takeSignature(signing, signer, signature)}
      onClose={onClose}
    >
      {onSkip && <Button label="No está: pasar a la siguiente persona" kind="outlined" onPress={onSkip} />}
      <StatementView content={content} forSigner />
    </SignatureDialog>
  );
}
