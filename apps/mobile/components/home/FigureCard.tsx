import type { Indicator } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';

interface FigureCardProps {
  indicator: Indicator;
  onPress: () => void;
}

const MIN_CARD_WIDTH = 150;

export function FigureCard({ indicator, onPress }: FigureCardProps): ReactElement {
  const { label, value, request, detail, alarming, formula, working } = indicator;
  const { fontScale } = useWindowDimensions();
  const [explaining, setExplaining] = useState(false);
  return (
    <View style={[styles.cell, { minWidth: MIN_CARD_WIDTH * fontScale }]}>
      <Card role="link" aria-label={`${label}: ${value ?? request}. ${detail}`} onPress={onPress} style={styles.card}>
        <AppText variant="small" muted>
          {label}
        </AppText>
        {value === null ? (
          <AppText variant="strong" tone="info">
            {request}
          </AppText>
        ) : (
          <AppText variant="figure">{value}</AppText>
        )}
        <AppText variant={alarming ? 'label' : 'small'} tone={alarming ? 'danger' : undefined} muted>
          {detail}
        </AppText>
      </Card>
      <IconButton
        label={`Cómo se calcula: ${label}`}
        icon="info"
        size={16}
        style={styles.corner}
        onPress={() => setExplaining(true)}
      />
      {explaining && (
        <Dialog title={label} onClose={() => setExplaining(false)}>
          <AppText>{formula}</AppText>
          <AppText variant="heading" selectable>{`${working} = ${value ?? '?'}`}</AppText>
          <AppText muted>{detail}</AppText>
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: '22%', alignSelf: 'stretch' },
  card: { flex: 1, gap: 0, paddingHorizontal: 12, paddingVertical: 14 },
  corner: { position: 'absolute', top: 0, right: -6 },
});
