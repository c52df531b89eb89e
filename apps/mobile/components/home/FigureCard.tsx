import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useDesktop } from '@/hooks/appearance';

interface FigureCardProps {
  label: string;
  value: string;
  detail: string;
  alarming?: boolean;
  onPress?: () => void;
}

export function FigureCard({ label, value, detail, alarming, onPress }: FigureCardProps): ReactElement {
  return (
    <Card
      role={onPress ? 'link' : 'group'}
      aria-label={`${label}: ${value}. ${detail}`}
      onPress={onPress}
      style={[styles.card, { flexBasis: useDesktop() ? '30%' : '45%' }]}
    >
      <AppText variant="small" muted>
        {label}
      </AppText>
      <AppText variant="figure">{value}</AppText>
      <AppText variant={alarming ? 'label' : 'small'} tone={alarming ? 'danger' : undefined} muted>
        {detail}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignSelf: 'stretch', gap: 0 },
});
