import type { TimelineEntry } from '@treile/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button, type Actions } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Waiting } from '@/components/ui/Waiting';
import { useNames } from '@/hooks/companies';
import { usePages } from '@/hooks/lists';
import { useHasUnsentWork, useIsLocalOnly } from '@/hooks/sync';
import { TimelineItem } from './TimelineItem';

export interface TimelineProps {
  entityId: string;
  actionFor?: (entry: TimelineEntry) => Actions[number];
}

/** A record's history as sentences, newest first. */
export function Timeline({ entityId, actionFor }: TimelineProps): ReactElement {
  const entries = usePages<TimelineEntry>(
    '/timeline',
    { entityId, sort: '-seq', limit: '20' },
    !useIsLocalOnly(entityId),
  );
  const unsent = useHasUnsentWork(entityId);
  const nameOf = useNames();
  const { items, loadMore } = entries;
  return (
    <Column>
      {unsent && (
        <AppText variant="small" muted>
          Los cambios por enviar aparecerán aquí cuando lleguen al servidor.
        </AppText>
      )}
      {items.length === 0 && !unsent && <Waiting {...entries} />}
      {items.length > 0 && (
        <View role="list">
          {items.map((entry, index) => (
            <TimelineItem
              key={entry.id}
              entry={entry}
              action={actionFor?.(entry)}
              nameOf={nameOf}
              last={index === items.length - 1}
            />
          ))}
        </View>
      )}
      {loadMore && <Button kind="outlined" label="Ver anteriores" onPress={loadMore} />}
    </Column>
  );
}
