import { counted, formatInstant, formatNumber, formatPercent } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { NewAuditDialog } from '@/components/audits/NewAuditDialog';
import { SiteDialog } from '@/components/companies/SiteDialog';
import { DueInspections } from '@/components/schedules/DueInspections';
import { Screen } from '@/components/shell/Screen';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { Waiting } from '@/components/ui/Waiting';
import { useCan } from '@/hooks/account';
import { useCompany } from '@/hooks/companies';
import { useDashboard } from '@/hooks/dashboard';
import { openModule } from '@/hooks/navigation';
import { FigureCard } from './FigureCard';
import { RecentAudits } from './RecentAudits';

export function HomeScreen(): ReactElement {
  const { record: figures, ...loading } = useDashboard();
  const company = useCompany();
  const mayAudit = useCan('audits.edit');
  const [dialog, setDialog] = useState<'audit' | 'site'>();
  const close = (): void => setDialog(undefined);
  return (
    <Screen
      title="Inicio"
      subtitle="Últimos 12 meses"
      primary={mayAudit && { label: 'Nueva auditoría', icon: 'add', onPress: () => setDialog('audit') }}
    >
      <Page>
        {mayAudit && company?.sites.length === 0 && (
          <Notice
            text="Para empezar, indique dónde trabaja esta empresa."
            actions={[{ label: 'Agregar centro de trabajo', icon: 'add', onPress: () => setDialog('site') }]}
          />
        )}
        {figures ? (
          <Row wrap gap={12}>
            <FigureCard
              label="Cumplimiento"
              value={formatPercent(figures.auditCompliancePct)}
              detail={counted(figures.signedAudits, 'auditoría firmada', 'auditorías firmadas')}
              onPress={() => openModule('/audits?state=signed')}
            />
            <FigureCard
              label="Acciones abiertas"
              value={formatNumber(figures.openActions)}
              detail={counted(figures.overdueActions, 'vencida')}
              alarming={figures.overdueActions > 0}
              onPress={() => openModule('/findings?state=pending')}
            />
          </Row>
        ) : (
          <Waiting {...loading} />
        )}
        {figures && loading.error && (
          <AppText variant="small" muted>{`Cifras del ${formatInstant(figures.readAt)}.`}</AppText>
        )}
        <DueInspections most={5} />
        <RecentAudits />
      </Page>
      {dialog === 'audit' && <NewAuditDialog onClose={close} />}
      {dialog === 'site' && company && <SiteDialog company={company} onClose={close} />}
    </Screen>
  );
}
