import { channelLabels, requestStateLabels, type RequestState, type SignatureRequest } from '@treile/domain';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/constants/Colors';

interface RequestBadgeProps {
  request: SignatureRequest;
}

const tones: Record<RequestState, Tone> = {
  pending: 'warning',
  signed: 'success',
  expired: 'caution',
  declined: 'danger',
};

export function RequestBadge({ request: { state, channel, sentAt } }: RequestBadgeProps): ReactElement {
  if (state !== 'pending' || !channel) return <Badge label={requestStateLabels[state]} tone={tones[state]} />;
  return sentAt ? (
    <Badge label={`Enviado por ${channelLabels[channel]}`} tone="info" />
  ) : (
    <Badge label="Aún no se envía" tone="caution" />
  );
}
