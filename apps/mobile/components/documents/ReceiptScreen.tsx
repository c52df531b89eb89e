import type { DocumentReceipt } from '@treile/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SignableScreen, useSignable } from '@/components/signing/SignableScreen';

export function ReceiptScreen(): ReactElement {
  const opened = useSignable<DocumentReceipt>('document_receipt');
  const show = (): void => router.push(`/documents/${opened.record?.documentId}`);
  return (
    <SignableScreen
      opened={opened}
      parent="/documents"
      actions={[{ label: 'Ver el documento', icon: 'file', onPress: show }]}
    />
  );
}
