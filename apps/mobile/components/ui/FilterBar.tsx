import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDesktop, useGutter } from '@/hooks/appearance';
import { useUrlFilters } from '@/hooks/lists';
import { ControlFace } from './ControlFace';
import type { Option } from './options';
import { Row } from './Row';
import { SearchBox } from './SearchBox';
import { SystemPicker } from './SystemPicker';

export interface Filter {
  /** Its parameter in the URL and in the list route. */
  name: string;
  label: string;
  /** The option that turns it off. */
  all: string;
  options: Option[];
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
  const pickers = filters.map(({ name, label, all, options }) => {
    const option = options.find(({ value }) => value === chosen[name]);
    return (
      <SystemPicker
        key={name}
        label={label}
        value={option?.value ?? ''}
        options={[{ value: '', label: all }, ...options]}
        onChange={(value) => choose({ [name]: value })}
      >
        <ControlFace text={option?.label ?? label} active={Boolean(option)} />
      </SystemPicker>
    );
  });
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
