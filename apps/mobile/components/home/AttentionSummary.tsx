import { formatNumber, sumOf } from '@treile/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useDesktop } from '@/hooks/appearance';
import { useAttention } from '@/hooks/dashboard';
import { AttentionCard } from './AttentionCard';

/** The most urgent line of each of the first kinds. */
export function AttentionSummary(): ReactElement | null {
  const groups = useAttention().value?.items ?? [];
  const desktop = useDesktop();
  if (groups.length === 0) return null;
  const total = sumOf(groups, ({ count }) => count);
  const shown = [
    ...groups.flatMap(({ lines }) => lines.slice(0, 1)),
    ...groups.flatMap(({ lines }) => lines.slice(1)),
  ].slice(0, desktop ? 4 : 2);
  return (
    <Section
      title="Requiere atención"
      action={
        total > shown.length && { label: `Ver todo (${formatNumber(total)})`, onPress: () => router.push('/attention') }
      }
    >
      <Row wrap gap={desktop ? 12 : 8}>
        {shown.map((line) => (
          <View
            key={line.kind + line.path + line.title + line.label}
            style={{ flexGrow: 1, flexBasis: desktop ? '45%' : '100%' }}
          >
            <AttentionCard line={line} />
          </View>
        ))}
      </Row>
    </Section>
  );
}
