import { matchesSearch } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { AppText } from './AppText';
import { Column } from './Column';
import { ControlFace } from './ControlFace';
import { Dialog } from './Dialog';
import { Field } from './Field';
import { OptionRow } from './OptionRow';
import { SearchBox } from './SearchBox';
import { SelectField, type SelectFieldProps } from './SelectField';
import { Touchable } from './Touchable';

const SHORT_LIST = 8;
const MOST_SHOWN = 40;

/** For people and other lists that may be long: past a handful of options it opens with a search box. */
export function SearchSelectField<Value extends string>(props: SelectFieldProps<Value>): ReactElement {
  const { value, options, onChange, ...field } = props;
  const [query, setQuery] = useState<string>();
  if (options.length <= SHORT_LIST) return <SelectField {...props} />;
  const found = query
    ? options.filter((option) => matchesSearch(`${option.label} ${option.detail ?? ''}`, query))
    : options;
  return (
    <Field {...field}>
      <Touchable aria-label={field.label} onPress={() => setQuery('')}>
        <ControlFace text={options.find((option) => option.value === value)?.label} icon="search" error={field.error} />
      </Touchable>
      {query !== undefined && (
        <Dialog title={field.label} size="tall" onClose={() => setQuery(undefined)}>
          <SearchBox label="Buscar" value={query} onChange={setQuery} />
          <Column gap={0} role="radiogroup" aria-label={field.label}>
            {found.slice(0, MOST_SHOWN).map((option) => (
              <OptionRow
                key={option.value}
                {...option}
                role="radio"
                checked={option.value === value}
                onPress={() => {
                  onChange(option.value);
                  setQuery(undefined);
                }}
              />
            ))}
          </Column>
          {found.length === 0 && <AppText muted>No hay coincidencias.</AppText>}
          {found.length > MOST_SHOWN && <AppText muted>Hay más opciones. Escriba para acotar la lista.</AppText>}
        </Dialog>
      )}
    </Field>
  );
}
