import { importFields } from '@treile/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { SelectField } from '@/components/ui/SelectField';
import { importKinds } from './kinds';
import { MappingField, type MappingProps } from './MappingField';

interface MappingDialogProps extends MappingProps {
  onClose: () => void;
}

const headerRows = Array.from({ length: 101 }, (_, row) => ({
  value: String(row),
  label: row ? `Fila ${row}` : 'No tiene títulos',
}));

export function MappingDialog({ onClose, ...mapped }: MappingDialogProps): ReactElement {
  const { kind, preview, onChange } = mapped;
  const { sheet, headerRow } = preview.mapping;
  return (
    <Dialog title="Hoja y columnas" onClose={onClose} footer={<Button label="Listo" onPress={onClose} />}>
      <SelectField
        label="Hoja"
        options={preview.sheets.map(({ name }) => ({ value: name, label: name }))}
        value={sheet}
        onChange={(chosen) => onChange({ sheet: chosen })}
      />
      <SelectField
        label="Última fila de títulos"
        options={headerRows}
        value={String(headerRow)}
        onChange={(row) => onChange({ sheet, headerRow: Number(row) })}
      />
      {[...Object.keys(importFields[kind]), ...importKinds[kind].settings].map((about) => (
        <MappingField key={about} {...mapped} about={about} />
      ))}
    </Dialog>
  );
}
