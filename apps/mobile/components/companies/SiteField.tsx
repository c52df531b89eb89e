import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { namedOptions } from '@/components/ui/options';
import { SearchSelectField } from '@/components/ui/SearchSelectField';
import { useCan } from '@/hooks/account';
import { listActiveSites, useCompany } from '@/hooks/companies';
import type { FieldBinding } from '@/hooks/form';
import { rememberSite } from '@/services/session';
import { SiteDialog } from './SiteDialog';

interface SiteFieldProps extends FieldBinding<string> {
  /** Makes the site optional, and is the label of choosing none. */
  none?: string;
}

const LABEL = 'Centro de trabajo';

/** A site of the current company. A company with none gets its first one here. */
export function SiteField({ none, value, error, onChange }: SiteFieldProps): ReactElement {
  const company = useCompany();
  const mayAdd = useCan('companies.edit');
  const [adding, setAdding] = useState(false);
  const options = [...(none ? [{ value: '', label: none }] : []), ...namedOptions(listActiveSites(company, value))];
  const choose = (siteId: string): void => {
    if (siteId) rememberSite(siteId);
    onChange(siteId);
  };
  return (
    <>
      {options.length === 0 && mayAdd ? (
        <Field label={LABEL} error={error}>
          <Button label="Agregar centro de trabajo" icon="add" kind="outlined" onPress={() => setAdding(true)} />
        </Field>
      ) : (
        <SearchSelectField label={LABEL} options={options} value={value} error={error} onChange={choose} />
      )}
      {adding && company && <SiteDialog company={company} onSaved={choose} onClose={() => setAdding(false)} />}
    </>
  );
}
