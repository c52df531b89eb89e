import type { ReactElement } from 'react';
import { namedOptions } from '@/components/ui/options';
import { SearchSelectField } from '@/components/ui/SearchSelectField';
import { useActivePeople } from '@/hooks/companies';
import type { FieldBinding } from '@/hooks/form';

interface OwnerFieldProps extends FieldBinding<string> {
  /** Makes the owner optional, and is the label of choosing none. */
  none?: string;
}

export function OwnerField({ none, ...binding }: OwnerFieldProps): ReactElement {
  const people = useActivePeople();
  return (
    <SearchSelectField
      label="Responsable"
      hint={people.length === 1 ? 'Para asignar a otra persona, invítela en Ajustes › Usuarios y roles.' : undefined}
      options={[...(none ? [{ value: '', label: none }] : []), ...namedOptions(people)]}
      {...binding}
    />
  );
}
