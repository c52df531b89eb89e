import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AuditCard } from '@/components/audits/AuditCard';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useAudits } from '@/hooks/audits';
import { openModule } from '@/hooks/navigation';

const SHOWN = 4;

export function RecentAudits(): ReactElement | null {
  const { items } = useAudits({});
  if (items.length === 0) return null;
  return (
    <Section title="Últimas auditorías" action={{ label: 'Ver todas', onPress: () => openModule('/audits') }}>
      {items.slice(0, SHOWN).map((audit) => (
        <Card key={audit.id} role="link" onPress={() => router.push(`/audits/${audit.id}`)}>
          <AuditCard audit={audit} />
        </Card>
      ))}
    </Section>
  );
}
