import type { ReactElement } from 'react';
import { useDesktop } from '@/hooks/appearance';
import { useMessages } from '@/stores/messages';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';

/** Shows the web's `confirm` questions. Phones use the system's alert. */
export function ConfirmHost(): ReactElement | null {
  const question = useMessages((state) => state.question);
  const grow = !useDesktop();
  if (!question) return null;
  const decline = (): void => question.answer(false);
  const footer = (
    <>
      <Button label="Cancelar" kind="outlined" grow={grow} onPress={decline} />
      <Button
        label={question.accept}
        destructive={question.destructive}
        grow={grow}
        onPress={() => question.answer(true)}
      />
    </>
  );
  return (
    <Dialog title={question.title} onClose={decline} footer={footer}>
      <AppText>{question.message}</AppText>
    </Dialog>
  );
}
