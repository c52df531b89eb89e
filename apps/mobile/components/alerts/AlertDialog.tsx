import { alertFormSchema, alertKindLabels, roleLabels, usualTargetRoles, type AlertKind } from '@treile/domain';
import type { ReactElement } from 'react';
import { SiteField } from '@/components/companies/SiteField';
import { PhotoField } from '@/components/files/PhotoField';
import { ChecksField } from '@/components/ui/ChecksField';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { FormDialog } from '@/components/ui/FormDialog';
import { TextField } from '@/components/ui/TextField';
import { optionsOf } from '@/components/ui/options';
import { raiseAlert } from '@/hooks/alerts';
import { useCompanyId, useUsualSiteId } from '@/hooks/companies';
import { useForm } from '@/hooks/form';
import { openAlert } from '@/hooks/push';

interface AlertDialogProps {
  onClose: () => void;
}

export function AlertDialog({ onClose }: AlertDialogProps): ReactElement {
  const companyId = useCompanyId();
  const form = useForm({
    schema: alertFormSchema,
    draft: `alert/${companyId}`,
    initial: {
      kind: 'preventive' as AlertKind,
      title: '',
      body: '',
      siteId: useUsualSiteId(),
      targetRoles: usualTargetRoles.preventive,
      photoKeys: [] as string[],
    },
    async save(input): Promise<void> {
      const id = await raiseAlert({ ...input, companyId });
      onClose();
      openAlert(id);
    },
  });
  const medical = form.values.kind === 'medical';
  return (
    <FormDialog title="Nueva alerta" form={form} submitLabel="Enviar alerta" onClose={onClose}>
      <ChoiceField
        label="Tipo"
        options={optionsOf(alertKindLabels)}
        {...form.field('kind')}
        onChange={(kind) => form.set({ kind, targetRoles: usualTargetRoles[kind] })}
      />
      <TextField label="Qué pasa" {...form.field('title')} />
      <TextField
        label="Detalle"
        hint="Las denuncias de acoso (Ley Karin) son reservadas y no van aquí."
        multiline
        {...form.field('body')}
      />
      <SiteField none="Toda la empresa" {...form.field('siteId')} />
      <ChecksField
        label="A quiénes avisar"
        hint={medical ? 'Solo usted y estos roles podrán leerla. Escriba el mínimo de datos de salud.' : undefined}
        options={optionsOf(roleLabels)}
        {...form.field('targetRoles')}
      />
      <PhotoField form={form} name="photoKeys" />
    </FormDialog>
  );
}
