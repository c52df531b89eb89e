import { EMPTY_SIGNATURE_MESSAGE, signerSchema } from '@treile/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { string } from 'yup';
import { FormDialog } from '@/components/ui/FormDialog';
import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { TwoLines } from '@/components/ui/TwoLines';
import { useForm } from '@/hooks/form';
import type { DrawnSignature } from '@/hooks/signing';
import { SignatureField } from './SignatureField';

interface SignatureDialogProps {
  title: string;
  /** A RUT that is not known yet is asked for. */
  signer: { name: string; rut: string | null };
  onSign: (signature: DrawnSignature) => Promise<unknown>;
  onClose: () => void;
  /** What is being signed. */
  children: ReactNode;
}

const schema = signerSchema.shape({ drawing: string().required(EMPTY_SIGNATURE_MESSAGE) });

export function SignatureDialog({ title, signer, onSign, onClose, children }: SignatureDialogProps): ReactElement {
  const [drawing, setDrawing] = useState(false);
  const form = useForm({
    schema,
    initial: { rut: signer.rut ?? '', drawing: '' },
    save: (signature) => onSign(signature).then(onClose),
  });
  return (
    <FormDialog title={title} form={form} submitLabel="Firmar" scrollEnabled={!drawing} onClose={onClose}>
      {children}
      <Row>
        <TwoLines title={signer.name} detail={signer.rut ? `RUT ${signer.rut}` : undefined} />
      </Row>
      {!signer.rut && <TextField label="RUT" kind="rut" hint="Se imprime junto a la firma." {...form.field('rut')} />}
      <SignatureField {...form.field('drawing')} onDrawing={setDrawing} />
    </FormDialog>
  );
}
