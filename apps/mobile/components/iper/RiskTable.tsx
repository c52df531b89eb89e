import type { IperRow, Scale } from '@treile/domain';
import { useCallback, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SortableList } from '@/components/ui/SortableList';
import { useDesktop } from '@/hooks/appearance';
import { matchesFilters } from '@/hooks/iper';
import { useUrlFilters } from '@/hooks/lists';
import { GridFrame } from './GridFrame';
import { GridRow } from './GridRow';
import { RiskCard } from './RiskCard';
import { RiskFilters } from './RiskFilters';
import { TaskHeading } from './TaskHeading';

interface RiskTableProps {
  rows: IperRow[];
  scale: Scale;
}

/** Rows that can only be read. */
export function RiskTable({ rows, scale }: RiskTableProps): ReactElement {
  const [{ q, level, cell }] = useUrlFilters();
  const RiskView = useDesktop() ? GridRow : RiskCard;
  const shown = useMemo(() => rows.filter((row) => matchesFilters(row, { q, level, cell })), [rows, q, level, cell]);
  const renderItem = useCallback(
    (row: IperRow, above: IperRow | undefined) => (
      <View>
        <TaskHeading row={row} above={above} />
        <RiskView row={row} scale={scale} />
      </View>
    ),
    [RiskView, scale],
  );
  return (
    <>
      <RiskFilters rows={rows} scale={scale} />
      <GridFrame>
        <SortableList items={shown} renderItem={renderItem} usualHeight={80} />
      </GridFrame>
    </>
  );
}
