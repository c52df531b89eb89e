import { counted, dotted, formatInstant } from '@treile/domain';
import type { ComponentProps, ReactElement } from 'react';
import { PhotoStrip } from '@/components/files/PhotoStrip';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Progress } from '@/components/ui/Progress';
import { Row } from '@/components/ui/Row';
import { TwoLines } from '@/components/ui/TwoLines';
import { resend, setAside } from '@/services/queue/resolve';
import { fileKeysOf, kindOf } from '@/services/writes';
import { useConnection } from '@/stores/connection';
import { useQueue, type QueuedWrite } from '@/stores/queue';
import { discardAction, fixAction } from './writeActions';

interface WriteCardProps {
  write: QueuedWrite;
  /** Its turn among the writes that can go, or -1. */
  place: number;
}

function standing({ write, place }: WriteCardProps, sending: boolean): ComponentProps<typeof Badge> {
  if (write.refusal) return { label: 'Rechazado', tone: 'danger' };
  if (write.setAside) return { label: 'Apartado' };
  if (place < 0) return { label: 'Espera al anterior' };
  return sending ? { label: 'Enviando', tone: 'info' } : { label: 'Por enviar', tone: 'warning' };
}

export function WriteCard({ write, place }: WriteCardProps): ReactElement {
  const progress = useQueue(({ sending }) => (sending?.writeId === write.id ? sending.progress : undefined));
  const failing = useQueue(({ failures }) => failures > 0);
  const stuck = useConnection(({ online }) => online) && failing && place === 0;
  const kind = kindOf(write);
  const photoKeys = kind.signs ? [] : fileKeysOf(write);
  const stopped = Boolean(write.refusal || write.setAside);
  const quote = stopped && kind.quote?.(write.body);
  const what = dotted(kind.describe(write.body), photoKeys.length > 0 && counted(photoKeys.length, 'foto'));
  return (
    <Card role="group" aria-label={`${what}: ${write.label}`}>
      <Row top>
        <TwoLines title={what} detail={dotted(write.label, formatInstant(write.madeAt))} />
        <Badge {...standing({ write, place }, progress !== undefined)} />
      </Row>
      {progress !== undefined && photoKeys.length > 0 && <Progress label="Avance del envío" value={progress} />}
      <Notice tone="danger" text={write.refusal?.message} />
      {quote ? <AppText selectable>{quote}</AppText> : null}
      {stopped && <PhotoStrip photoKeys={photoKeys} />}
      <ButtonRow
        actions={[
          stopped && discardAction(write),
          stopped && { label: 'Reenviar', onPress: () => resend(write) },
          stuck && { label: 'Apartar y enviar lo demás', onPress: () => setAside(write) },
        ]}
        primary={write.refusal && fixAction(write)}
      />
    </Card>
  );
}
