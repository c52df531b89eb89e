import {
  abridge,
  importFields,
  scaleLabels,
  type ImportKind,
  type ImportMapping,
  type ImportPreview,
} from '@treile/domain';
import type { ReactElement } from 'react';
import { optionsOf } from '@/components/ui/options';
import { SelectField } from '@/components/ui/SelectField';

export interface MappingProps {
  kind: ImportKind;
  preview: ImportPreview;
  /** Only what the user has chosen. */
  mapping: ImportMapping;
  onChange: (mapping: ImportMapping) => void;
}

interface MappingFieldProps extends MappingProps {
  about: string;
  /** Set while the choice is open. No option is then preselected. */
  question?: string;
}

const settings: Record<string, { label: string; options: Record<string, string> }> = {
  dateOrder: { label: 'Orden de las fechas', options: { dmy: 'Día, mes, año', mdy: 'Mes, día, año' } },
  scale: { label: 'Escala', options: scaleLabels },
};

const NONE = 'none';

function columnLetter(index: number): string {
  return (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));
}

/** Chooses a field's column, or one of the import's settings. */
export function MappingField({ kind, preview, mapping, onChange, about, question }: MappingFieldProps): ReactElement {
  const setting = settings[about];
  if (setting) {
    const value = question
      ? ''
      : String(preview.mapping[about as keyof ImportMapping] ?? Object.keys(setting.options)[0]);
    return (
      <SelectField
        label={setting.label}
        error={question}
        options={optionsOf(setting.options)}
        value={value}
        onChange={(chosen) => onChange({ ...mapping, [about]: chosen })}
      />
    );
  }
  const columns = preview.headers.map((title, index) => ({
    value: String(index),
    label: `${columnLetter(index)}: ${abridge(title, 60) || 'sin título'}`,
  }));
  return (
    <SelectField
      label={(importFields[kind] as Record<string, string>)[about] ?? ''}
      error={question}
      options={[{ value: NONE, label: 'No está en el archivo' }, ...columns]}
      value={question ? '' : String({ ...preview.mapping.columns, ...mapping.columns }[about] ?? NONE)}
      onChange={(chosen) =>
        onChange({ ...mapping, columns: { ...mapping.columns, [about]: chosen === NONE ? null : Number(chosen) } })
      }
    />
  );
}
