import type { ReactElement } from 'react';
import { namedOptions } from '@/components/ui/options';
import { SearchSelectField } from '@/components/ui/SearchSelectField';
import { useActivePeople } from '@/hooks/companies';
import type { FieldBinding } from '@/hooks/form';

interface OwnerFieldProps extends FieldBinding<string> {
  /** Makes the owner optional, and is the label of choosing none. */
  emptyOptionLabel?: string;
}

export function OwnerField({ emptyOptionLabel, ...binding }: OwnerFieldProps): ReactElement {
  const people = useActivePeople();
  return (
    <SearchSelectField
      label="Responsable"
      hint={people.length === 1 ? 'Para asignar a otra persona, invítela en Ajustes › Usuarios y roles.' : undefined}
      options={[...(emptyOptionLabel ? [{ value: '', label: emptyOptionLabel }] : []), ...namedOptions(people)]}
      {...binding}
    />
  );
}
