import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Column } from './Column';

interface TwoLinesProps {
  title: string;
  detail?: string;
}

/** A record's name over a line of detail. It takes the free width of its row. */
export function TwoLines({ title, detail }: TwoLinesProps): ReactElement {
  return (
    <Column gap={0} grow>
      <AppText variant="strong" numberOfLines={2}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="small" muted numberOfLines={2}>
          {detail}
        </AppText>
      ) : null}
    </Column>
  );
}
