import { companyFormSchema, type Company } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { FormDialog } from '@/components/ui/FormDialog';
import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { saveCompany } from '@/hooks/companies';
import { useForm } from '@/hooks/form';
import { messageOf } from '@/services/errors';
import { holdImage, pickImages } from '@/services/photos';
import { CompanyLogo } from './CompanyLogo';

interface CompanyDialogProps {
  company?: Company;
  onSaved?: (company: Company) => void;
  onClose: () => void;
}

export function CompanyDialog({ company, onSaved, onClose }: CompanyDialogProps): ReactElement {
  const { name = '', rut = '', industry = '', workerCount = '', logoKey = null } = company ?? {};
  const [logoError, setLogoError] = useState<string>();
  const form = useForm({
    schema: companyFormSchema,
    initial: { name, rut, industry, workerCount: String(workerCount), logoKey },
    async save(input) {
      const saved = await saveCompany(input, company?.id);
      onClose();
      onSaved?.(saved);
    },
  });
  const logo = form.field('logoKey');
  const chooseLogo = async (): Promise<void> => {
    setLogoError(undefined);
    const [uri] = await pickImages('gallery', 1);
    if (uri) logo.onChange(await holdImage(uri, 'png'));
  };
  return (
    <FormDialog title={company ? 'Editar empresa' : 'Nueva empresa'} form={form} onClose={onClose}>
      <TextField label="Nombre o razón social" kind="name" {...form.field('name')} />
      <TextField label="RUT" kind="rut" {...form.field('rut')} />
      <TextField label="Rubro (opcional)" {...form.field('industry')} />
      <TextField label="Número de trabajadores (opcional)" kind="number" {...form.field('workerCount')} />
      <Field label="Logo (opcional)" hint="Aparece en el encabezado de los informes." error={logoError ?? logo.error}>
        <Row>
          <CompanyLogo logoKey={logo.value} />
          <Button
            label="Elegir logo"
            kind="outlined"
            onPress={() => void chooseLogo().catch((error) => setLogoError(messageOf(error)))}
          />
          {logo.value && <Button label="Quitar" kind="plain" onPress={() => logo.onChange(null)} />}
        </Row>
      </Field>
    </FormDialog>
  );
}
