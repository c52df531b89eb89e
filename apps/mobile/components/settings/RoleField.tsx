import { roleLabels, type Role } from '@treile/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { OptionRow } from '@/components/ui/OptionRow';
import { optionsOf } from '@/components/ui/options';
import type { FieldBinding } from '@/hooks/form';

const summaries: Record<Role, string> = {
  admin: 'Todo, incluidos los usuarios.',
  specialist: 'Todos los módulos, y firma auditorías e informes.',
  hr: 'Trabajadores, capacitaciones, EPP, horas, documentos e integrantes de comités. Lee lo demás.',
  member: 'Sus comités, sus hallazgos y los documentos.',
};

export function RoleField({ value, error, onChange }: FieldBinding<Role>): ReactElement {
  return (
    <Field label="Rol" error={error}>
      <View role="radiogroup" aria-label="Rol">
        {optionsOf(roleLabels).map(({ value: role, label }) => (
          <OptionRow
            key={role}
            role="radio"
            label={label}
            detail={summaries[role]}
            checked={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </View>
    </Field>
  );
}
