import { attentionKinds, formatNumber } from '@treile/domain';
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { WaitingScreen } from '@/components/shell/WaitingScreen';
import { Page } from '@/components/ui/Page';
import { Placeholder } from '@/components/ui/Placeholder';
import { Section } from '@/components/ui/Section';
import { StaleNote } from '@/components/ui/StaleNote';
import { useAttention } from '@/hooks/dashboard';
import { openPath } from '@/hooks/navigation';
import { AttentionCard } from './AttentionCard';

export function AttentionScreen(): ReactElement {
  const { value, staleSince, ...loading } = useAttention();
  if (!value) return <WaitingScreen title="Requiere atención" parent="/" {...loading} />;
  return (
    <Screen title="Requiere atención" parent="/">
      <Page narrow>
        <StaleNote since={staleSince} />
        {value.items.length === 0 && <Placeholder icon="check" text="No hay nada vencido ni por vencer." />}
        {value.items.map(({ kind, count, lines }) => (
          <Section
            key={kind}
            title={`${attentionKinds[kind].heading} (${formatNumber(count)})`}
            action={count > lines.length && { label: 'Ver todo', onPress: () => openPath(attentionKinds[kind].list) }}
          >
            {lines.map((line) => (
              <AttentionCard key={line.path + line.title + line.label} line={line} />
            ))}
          </Section>
        ))}
      </Page>
    </Screen>
  );
}
