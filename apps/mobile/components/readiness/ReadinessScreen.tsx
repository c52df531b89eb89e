import { counted, NOT_A_RULING, readinessLabels, type Readiness, type ReadinessStatus } from '@treile/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { StaleNote } from '@/components/ui/StaleNote';
import { Waiting } from '@/components/ui/Waiting';
import { useCan } from '@/hooks/account';
import { useColors, useDesktop } from '@/hooks/appearance';
import { useCompanyId } from '@/hooks/companies';
import { useUrlFilters } from '@/hooks/lists';
import { useReading } from '@/hooks/readings';
import { ReadinessCard } from './ReadinessCard';
import { readinessTones } from './StatusBadge';

const TALLIED: ReadinessStatus[] = ['evidenced', 'expired', 'missing', 'check_on_site'];

export function ReadinessScreen(): ReactElement {
  const {
    value: readiness,
    staleSince,
    ...loading
  } = useReading<Readiness>('/readiness', { companyId: useCompanyId() });
  const [{ status: chosen }, choose] = useUrlFilters();
  const { tones } = useColors();
  const desktop = useDesktop();
  const items = readiness?.items ?? [];
  const shown = items.filter(({ status }) => !chosen || status === chosen);
  const applying = items.filter(({ status }) => status !== 'not_applicable').length;
  const tally = (status: ReadinessStatus): ReactElement => {
    const tone = readinessTones[status];
    const look = status === chosen && { backgroundColor: tones[tone].soft, borderColor: tones[tone].strong };
    return (
      <Card
        key={status}
        role="button"
        aria-pressed={status === chosen}
        onPress={() => choose({ status: status === chosen ? '' : status })}
        style={[{ flexGrow: 1, alignSelf: 'stretch', flexBasis: desktop ? '20%' : '45%', gap: 0, padding: 12 }, look]}
      >
        <AppText variant="figure" tone={tone}>
          {items.filter((item) => item.status === status).length}
        </AppText>
        <AppText variant="small">{readinessLabels[status]}</AppText>
      </Card>
    );
  };
  return (
    <Screen
      title="DS 44 al día"
      primary={
        useCan('readiness.share') && {
          label: 'Carpeta de fiscalización',
          icon: 'folder',
          onPress: () => router.push('/inspection-folders'),
        }
      }
    >
      <Page>
        <StaleNote since={staleSince} />
        {readiness ? (
          <>
            <Row wrap gap={12}>
              {TALLIED.map(tally)}
            </Row>
            <AppText
              variant="small"
              muted
            >{`Con ${counted(readiness.headcount, 'persona')} aplican ${applying} de los ${items.length} ítems del formulario de fiscalización. ${NOT_A_RULING}`}</AppText>
          </>
        ) : (
          <Waiting {...loading} />
        )}
        {[...new Set(shown.map(({ section }) => section))].map((title) => (
          <Section key={title} title={title}>
            {shown
              .filter(({ section }) => section === title)
              .map((item) => (
                <ReadinessCard key={item.item} {...item} />
              ))}
          </Section>
        ))}
      </Page>
    </Screen>
  );
}
