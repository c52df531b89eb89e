import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH } from '@/constants/Layout';
import { useColors } from '@/hooks/appearance';
import type { Line } from './outline';

interface LineRowProps {
  line: Line;
  /** Without it the line can only be read. */
  editing?: { open: () => void; move: (step: 1 | -1) => void };
}

export function LineRow({ line: { heading, text, reference }, editing }: LineRowProps): ReactElement {
  const { soft } = useColors().tones.neutral;
  return (
    <Card role="group" aria-label={text} style={[styles.row, heading && { marginTop: 8, backgroundColor: soft }]}>
      <Touchable role={editing ? 'button' : 'none'} disabled={!editing} onPress={editing?.open} style={styles.text}>
        <AppText variant={heading ? 'strong' : 'body'}>{text}</AppText>
        {reference ? (
          <AppText variant="small" muted>
            {reference}
          </AppText>
        ) : null}
      </Touchable>
      {editing && <IconButton icon="up" label="Subir" onPress={() => editing.move(-1)} />}
      {editing && <IconButton icon="down" label="Bajar" onPress={() => editing.move(1)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, marginBottom: 4, overflow: 'hidden' },
  text: { flex: 1, justifyContent: 'center', minHeight: TOUCH, paddingHorizontal: 12, paddingVertical: 8 },
});
