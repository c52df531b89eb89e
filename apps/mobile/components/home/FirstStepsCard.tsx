import { can, QUICK_ROUND_TEMPLATE_ID, type Permission } from '@treile/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NewAuditDialog } from '@/components/audits/NewAuditDialog';
import { SiteDialog } from '@/components/companies/SiteDialog';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Progress } from '@/components/ui/Progress';
import { Row } from '@/components/ui/Row';
import { useUser } from '@/hooks/account';
import { useCompany } from '@/hooks/companies';
import { useFirstSteps } from '@/hooks/firstSteps';
import { openModule } from '@/hooks/navigation';
import { FirstStepRow, type FirstStepRowProps } from './FirstStepRow';

/** Leads through a company's set-up. It lists the steps that the user's role may take, until all are complete. */
export function FirstStepsCard(): ReactElement | null {
  const { steps, dismiss } = useFirstSteps();
  const { role } = useUser();
  const company = useCompany();
  const [dialog, setDialog] = useState<'site' | 'audit'>();
  if (!steps || !company) return null;

  const closeDialog = (): void => setDialog(undefined);
  const allRows: (FirstStepRowProps & { permission: Permission })[] = [
    {
      title: 'Agregue un centro de trabajo',
      detail: 'La planta, faena u obra que va a inspeccionar.',
      permission: 'companies.edit',
      isDone: steps.hasSite,
      onPress: () => setDialog('site'),
    },
    {
      title: 'Firme su primera auditoría',
      detail: 'Una ronda de 10 puntos. Funciona sin señal.',
      permission: 'audits.sign',
      isDone: steps.hasSignedAudit,
      onPress: () => setDialog('audit'),
    },
    {
      title: 'Cargue la nómina',
      detail: 'Desde Excel, o persona por persona.',
      permission: 'workers.edit',
      isDone: steps.hasWorkers,
      onPress: () => openModule('/workers'),
    },
    {
      title: 'Publique la matriz IPER',
      detail: 'De ella salen los riesgos de cada cargo.',
      permission: 'iper.edit',
      isDone: steps.hasPublishedMatrix,
      onPress: () => openModule('/iper-matrices'),
    },
    {
      title: 'Anote las horas de cada mes',
      detail: 'Para las tasas de frecuencia y gravedad.',
      permission: 'workers.edit',
      isDone: steps.hasHoursWorked,
      onPress: () => router.push('/hours-worked'),
    },
    {
      title: 'Invite a su equipo',
      detail: 'Prevención, recursos humanos y comité.',
      permission: 'users.edit',
      isDone: steps.hasTeam,
      onPress: () => router.push('/users'),
    },
  ];
  const rows = allRows.filter(({ permission }) => can(role, permission));
  const doneCount = rows.filter(({ isDone }) => isDone).length;
  if (doneCount === rows.length) return null;

  return (
    <Card style={styles.card}>
      <Row>
        <AppText role="heading" aria-level={2} variant="heading" grow>
          {`Primeros pasos · ${doneCount} de ${rows.length}`}
        </AppText>
        <IconButton icon="close" label="Ocultar los primeros pasos" onPress={dismiss} style={styles.dismissButton} />
      </Row>
      <Progress label="Avance de los primeros pasos" tone="success" value={doneCount / rows.length} />
      <View>
        {rows.map((row) => (
          <FirstStepRow key={row.title} {...row} />
        ))}
      </View>
      {dialog === 'site' && <SiteDialog company={company} onClose={closeDialog} />}
      {dialog === 'audit' && <NewAuditDialog templateId={QUICK_ROUND_TEMPLATE_ID} onClose={closeDialog} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4, paddingBottom: 8 },
  dismissButton: { marginRight: -14 },
});
