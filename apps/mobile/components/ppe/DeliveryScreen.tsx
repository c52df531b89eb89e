import type { ReactElement } from 'react';
import { SignableScreen, useSignable } from '@/components/signing/SignableScreen';

export function DeliveryScreen(): ReactElement {
  return <SignableScreen opened={useSignable('ppe_delivery')} parent="/ppe-deliveries" />;
}
