import { scoreWords, type RiskField } from '@treile/domain';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { TOUCH } from '@/constants/Layout';
import { useColors } from '@/hooks/appearance';
import { CellInput } from './CellInput';
import { gridColumns, type GridControl, type GridField } from './grid';
import { LevelBadge } from './LevelBadge';
import type { RiskViewProps } from './RiskCard';

interface GridRowProps extends RiskViewProps {
  /** Without it the row can only be read. */
  grid?: GridControl;
  openField?: RiskField;
}

export function GridRow({ row, scale, problem, handle, menu, grid, openField }: GridRowProps): ReactElement {
  const { border, tones } = useColors();
  const cell = (field: GridField): ReactElement => {
    const { title, style } = gridColumns[field];
    if (grid && field === openField) return <CellInput key={field} row={row} field={field} scale={scale} grid={grid} />;
    const value = row[field];
    const text =
      typeof value === 'string' ? value : value ? `${value} ${scoreWords[scale][field as 'probability'][value]}` : '';
    const open = grid && ((): void => grid.open(row.id, field));
    return (
      <Pressable
        role={grid && 'button'}
        aria-label={grid && `${title}: ${text}`}
        disabled={!grid}
        onFocus={open}
        onPress={open}
        style={[style, styles.cell]}
      >
        <AppText>{text}</AppText>
      </Pressable>
    );
  };
  return (
    <View
      role="group"
      aria-label={row.hazard}
      style={[styles.frame, { borderColor: border }, problem !== undefined && { backgroundColor: tones.danger.soft }]}
    >
      <View style={styles.row}>
        <View style={styles.handle}>{handle}</View>
        {cell('hazard')}
        {cell('risk')}
        {cell('probability')}
        {cell('consequence')}
        <View style={[gridColumns.level.style, styles.cell, styles.level]}>
          <LevelBadge {...row} />
        </View>
        {cell('controls')}
        <View style={styles.menu}>{menu}</View>
      </View>
      {problem && (
        <AppText role="alert" variant="label" tone="danger" style={styles.problem}>{`Sin guardar. ${problem}`}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderTopWidth: 1 },
  row: { flexDirection: 'row' },
  handle: { width: TOUCH - 4 },
  menu: { width: TOUCH },
  cell: { minHeight: TOUCH, paddingHorizontal: 8, paddingVertical: 13 },
  level: { alignItems: 'flex-start', paddingVertical: 12 },
  problem: { paddingLeft: TOUCH + 4, paddingBottom: 8 },
});
