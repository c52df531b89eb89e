import { countLevels, levelLabels, type IperRow, type Scale } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { ControlFace } from '@/components/ui/ControlFace';
import { FilterBar } from '@/components/ui/FilterBar';
import { optionsOf } from '@/components/ui/options';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, TOUCH } from '@/constants/Layout';
import { levelTones } from '@/constants/Tones';
import { useUrlFilters } from '@/hooks/lists';
import { HeatMapDialog } from './HeatMapDialog';

interface RiskFiltersProps {
  rows: IperRow[];
  scale: Scale;
}

export function RiskFilters({ rows, scale }: RiskFiltersProps): ReactElement {
  const [{ level, cell }, choose] = useUrlFilters();
  const [mapOpen, setMapOpen] = useState(false);
  const counts = countLevels(rows);
  return (
    <FilterBar searchLabel="Buscar peligro o tarea">
      <Touchable onPress={() => (cell ? choose({ cell: '' }) : setMapOpen(true))}>
        <ControlFace
          text={cell ? `P ${cell.replace('-', ' × C ')}` : 'Mapa de calor'}
          icon={cell ? 'close' : 'table'}
          active={Boolean(cell)}
        />
      </Touchable>
      {optionsOf(levelLabels, levelTones).map(({ value, label, tone }) => (
        <Touchable
          key={value}
          role="checkbox"
          aria-checked={value === level}
          onPress={() => choose({ level: value === level ? '' : value, cell: '' })}
          style={styles.level}
        >
          <Badge label={`${label}: ${counts[value]}`} tone={tone} icon={value === level ? 'check' : undefined} />
        </Touchable>
      ))}
      {mapOpen && (
        <HeatMapDialog
          rows={rows}
          scale={scale}
          onChoose={(chosen) => choose({ cell: chosen, level: '' })}
          onClose={() => setMapOpen(false)}
        />
      )}
    </FilterBar>
  );
}

const styles = StyleSheet.create({
  level: { justifyContent: 'center', minHeight: TOUCH, borderRadius: RADIUS },
});
