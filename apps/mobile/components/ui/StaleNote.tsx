import { formatInstant, type Instant } from '@treile/domain';
import type { ReactElement } from 'react';
import { Notice } from './Notice';

interface StaleNoteProps {
  since: Instant | undefined;
}

export function StaleNote({ since }: StaleNoteProps): ReactElement {
  return (
    <Notice
      tone="neutral"
      icon="history"
      text={since && `Leído el ${formatInstant(since)}. Se actualizará al volver la conexión.`}
    />
  );
}
