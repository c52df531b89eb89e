import { useState, type ReactElement } from 'react';
import { SubmitContext } from '@/contexts/SubmitContext';
import { useDesktop } from '@/hooks/appearance';
import type { FormStatus } from '@/hooks/form';
import { confirm } from '@/services/confirm';
import { Button } from './Button';
import { Column } from './Column';
import { Dialog, type DialogProps } from './Dialog';
import { Notice } from './Notice';
import { Row } from './Row';

interface FormDialogProps extends Omit<DialogProps, 'footer'> {
  form: FormStatus;
  submitLabel?: string;
}

const discardQuestion = {
  title: '¿Descartar los cambios?',
  message: 'Lo que ingresó aquí no se ha guardado.',
  accept: 'Descartar',
  destructive: true,
};

export function FormDialog({
  form,
  submitLabel = 'Guardar',
  onClose,
  children,
  ...dialog
}: FormDialogProps): ReactElement {
  const desktop = useDesktop();
  const [submitCount, setSubmitCount] = useState(0);
  const submit = (): Promise<void> => form.submit().then(() => setSubmitCount((count) => count + 1));
  const close = async (): Promise<void> => {
    if (form.dirty && !(await confirm(discardQuestion))) return;
    form.discard();
    onClose();
  };
  const footer = (
    <Column grow>
      <Notice tone="danger" text={form.error} />
      <Row style={{ justifyContent: 'flex-end' }}>
        <Button label="Cancelar" kind="outlined" onPress={close} />
        <Button label={submitLabel} busy={form.submitting} grow={!desktop} onPress={submit} />
      </Row>
    </Column>
  );
  return (
    <Dialog {...dialog} submitCount={submitCount} onClose={close} footer={footer}>
      {/* On a phone the return key only puts the keyboard away. */}
      <SubmitContext value={desktop ? submit : undefined}>{children}</SubmitContext>
    </Dialog>
  );
}
