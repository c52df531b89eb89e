import { auditTypeLabels, formatInstant, resultLabels, type Audit, type Result } from '@treile/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Facts } from '@/components/ui/Facts';
import { Row } from '@/components/ui/Row';
import { resultTones } from '@/constants/Tones';
import { useNames } from '@/hooks/companies';
import { AuditBadges } from './AuditBadges';
import { complianceText, subjectLabel } from './wording';

interface AuditResultProps {
  audit: Audit;
}

export function AuditResult({ audit }: AuditResultProps): ReactElement {
  const nameOf = useNames();
  return (
    <Card roomy>
      <Row wrap>
        <AuditBadges audit={audit} />
      </Row>
      <Row wrap gap={12}>
        <Column gap={0} style={styles.compliance}>
          <AppText variant="figure">{complianceText(audit) ?? '—'}</AppText>
          <AppText variant="small" muted>
            Cumplimiento
          </AppText>
        </Column>
        {(Object.keys(resultLabels) as Result[]).map((result) => (
          <Column key={result} gap={0} grow>
            <AppText variant="heading" tone={resultTones[result]}>
              {audit.answers.filter((answer) => answer.result === result).length}
            </AppText>
            <AppText variant="small" muted>
              {resultLabels[result]}
            </AppText>
          </Column>
        ))}
      </Row>
      <Divider />
      <Facts
        columns={2}
        facts={{
          'Centro de trabajo': nameOf(audit.siteId),
          [subjectLabel(audit.type)]: audit.subject,
          Tipo: auditTypeLabels[audit.type],
          'A cargo de': nameOf(audit.auditorId),
          Inicio: formatInstant(audit.startedAt),
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  compliance: { width: '100%' },
});
