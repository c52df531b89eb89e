import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { Waiting } from '@/components/ui/Waiting';
import type { Loading } from '@/hooks/records';
import { Screen } from './Screen';

interface WaitingScreenProps extends Loading {
  title: string;
  parent: Href;
}

/** A record's screen until the record is there. */
export function WaitingScreen({ title, parent, ...loading }: WaitingScreenProps): ReactElement {
  return (
    <Screen title={title} parent={parent}>
      <Waiting {...loading} />
    </Screen>
  );
}
