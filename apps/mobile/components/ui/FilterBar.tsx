import { formatPeriod } from '@treile/domain';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDesktop, useGutter } from '@/hooks/appearance';
import { useUrlFilters } from '@/hooks/lists';
import { Button } from './Button';
import { FilterPicker, type FilterPickerProps } from './FilterPicker';
import { Row } from './Row';
import { SearchBox } from './SearchBox';

export interface Filter extends Omit<FilterPickerProps, 'value' | 'onChange'> {
  /** Its parameter in the URL and in the list route. */
  name: string;
}

export const archivedFilter: Filter = {
  name: 'archived',
  label: 'Archivo',
  all: 'Sin archivar',
  options: [{ value: 'true', label: 'En el archivo' }],
};

interface FilterBarProps {
  searchLabel?: string;
  filters?: Filter[];
  children?: ReactNode;
}

/** Reads and writes the screen's URL. */
export function FilterBar({ searchLabel, filters = [], children }: FilterBarProps): ReactElement {
  const [chosen, choose] = useUrlFilters();
  const padding = { paddingHorizontal: useGutter() };
  const search = searchLabel ? (
    <SearchBox label={searchLabel} value={chosen.q} onChange={(q) => choose({ q })} />
  ) : null;
  const pickers = filters.map((filter) => (
    <FilterPicker
      key={filter.name}
      {...filter}
      value={chosen[filter.name]}
      onChange={(value) => choose({ [filter.name]: value })}
    />
  ));
  if (chosen.from && chosen.to) {
    const label = formatPeriod({ from: chosen.from, to: chosen.to });
    pickers.unshift(
      <Button key="period" kind="outlined" icon="close" label={label} onPress={() => choose({ from: '', to: '' })} />,
    );
  }
  return useDesktop() ? (
    <Row wrap style={[styles.desktop, padding]}>
      {search && <View style={styles.search}>{search}</View>}
      {children}
      {pickers}
    </Row>
  ) : (
    <View style={styles.phone}>
      {search && <View style={padding}>{search}</View>}
      {(pickers.length > 0 || children) && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={[styles.strip, padding]}>
          {children}
          {pickers}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  desktop: { paddingBottom: 16 },
  search: { width: 320 },
  phone: { gap: 8, paddingTop: 12 },
  strip: { gap: 8, alignItems: 'center' },
});
