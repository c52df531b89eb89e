import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Column } from './Column';

interface TwoLinesProps {
  title: string;
  detail?: string;
}

/** Enough for a long name at a large text size. It only cuts free text, such as a finding's description. */
const MAX_LINE_COUNT = 4;

/** A record's name over a line of detail. It takes the free width of its row. */
export function TwoLines({ title, detail }: TwoLinesProps): ReactElement {
  return (
    <Column gap={0} grow>
      <AppText variant="strong" numberOfLines={MAX_LINE_COUNT}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="small" muted numberOfLines={MAX_LINE_COUNT}>
          {detail}
        </AppText>
      ) : null}
    </Column>
  );
}
