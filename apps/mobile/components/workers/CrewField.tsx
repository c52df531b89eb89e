import { counted, dotted, matchesSearch, workerSearchText } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ControlFace } from '@/components/ui/ControlFace';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { FilterPicker } from '@/components/ui/FilterPicker';
import { OptionRow } from '@/components/ui/OptionRow';
import { SearchBox } from '@/components/ui/SearchBox';
import { Touchable } from '@/components/ui/Touchable';
import { useSiteFilter } from '@/components/companies/useSiteFilter';
import type { FieldBinding } from '@/hooks/form';
import { useRoster } from '@/hooks/workers';

interface CrewFieldProps extends FieldBinding<string[]> {
  label: string;
}

const MOST_SHOWN = 60;

/** Picks workers one by one, or a whole site or position at once. */
export function CrewField({ label, value, error, onChange }: CrewFieldProps): ReactElement {
  const roster = useRoster();
  const siteFilter = useSiteFilter();
  const [filter, setFilter] = useState<{ q?: string; siteId?: string; position?: string }>();
  const close = (): void => setFilter(undefined);
  const { q, siteId, position } = filter ?? {};
  const found = filter
    ? roster.filter(
        (worker) =>
          (!siteId || worker.siteId === siteId) &&
          (!position || worker.position === position) &&
          (!q || matchesSearch(workerSearchText(worker), q)),
      )
    : [];
  const chosen = new Set(value);
  const set = (ids: string[], on: boolean): void =>
    onChange(on ? [...new Set([...value, ...ids])] : value.filter((id) => !ids.includes(id)));
  const all = found.every(({ id }) => chosen.has(id));
  const positions = [...new Set(roster.map((worker) => worker.position))].filter(Boolean).sort();
  const summary = value.length === 1 ? roster.find(({ id }) => chosen.has(id))?.name : undefined;
  return (
    <Field label={label} error={error}>
      <Touchable aria-label={label} onPress={() => setFilter({})}>
        <ControlFace
          text={value.length > 0 ? (summary ?? counted(value.length, 'persona')) : undefined}
          icon="people"
          error={error}
        />
      </Touchable>
      {filter && (
        <Dialog
          title={label}
          size="tall"
          onClose={close}
          footer={<Button grow label={`Listo: ${counted(value.length, 'persona')}`} onPress={close} />}
        >
          <SearchBox label="Buscar por nombre o RUT" value={q} onChange={(text) => setFilter({ ...filter, q: text })} />
          <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={{ gap: 8 }}>
            <FilterPicker {...siteFilter} value={siteId} onChange={(id) => setFilter({ ...filter, siteId: id })} />
            <FilterPicker
              label="Cargo"
              all="Todos los cargos"
              options={positions.map((name) => ({ value: name, label: name }))}
              value={position}
              onChange={(name) => setFilter({ ...filter, position: name })}
            />
          </ScrollView>
          <View>
            {found.length > 1 && (
              <OptionRow
                label={`Todas (${found.length})`}
                checked={all}
                onPress={() =>
                  set(
                    found.map(({ id }) => id),
                    !all,
                  )
                }
              />
            )}
            {found.slice(0, MOST_SHOWN).map((worker) => (
              <OptionRow
                key={worker.id}
                label={worker.name}
                detail={dotted(worker.rut, worker.position)}
                checked={chosen.has(worker.id)}
                onPress={() => set([worker.id], !chosen.has(worker.id))}
              />
            ))}
          </View>
          {found.length === 0 && (
            <AppText muted>
              {roster.length === 0
                ? 'La nómina está vacía. Agregue personas en Trabajadores.'
                : 'No hay coincidencias.'}
            </AppText>
          )}
          {found.length > MOST_SHOWN && <AppText muted>Hay más personas. Busque o filtre para verlas.</AppText>}
        </Dialog>
      )}
    </Field>
  );
}
