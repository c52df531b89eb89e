import type { Risk } from '@treile/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useColors, useDesktop } from '@/hooks/appearance';

interface TaskHeadingProps {
  row: Risk;
  above: Risk | undefined;
  onPress?: () => void;
}

export const sameTask = (a: Risk, b: Risk | undefined): boolean => a.process === b?.process && a.task === b.task;

/** Shows over the first row of each task. */
export function TaskHeading({ row, above, onPress }: TaskHeadingProps): ReactElement | null {
  const { background, border } = useColors();
  const look = useDesktop() ? { backgroundColor: background, borderColor: border, borderTopWidth: 1 } : styles.phone;
  if (sameTask(row, above)) return null;
  return (
    <Touchable role={onPress ? 'button' : 'none'} disabled={!onPress} onPress={onPress} style={[styles.heading, look]}>
      <AppText
        variant="strong"
        style={styles.text}
      >{`${row.process || 'Sin proceso'} › ${row.task || 'Sin tarea'}`}</AppText>
      {onPress && <Icon name="edit" size={14} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 16, paddingVertical: 8 },
  phone: { paddingTop: 18 },
  text: { flexShrink: 1 },
});
