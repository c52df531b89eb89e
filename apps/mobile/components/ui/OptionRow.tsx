import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH } from '@/constants/Layout';
import { useColors } from '@/hooks/appearance';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface OptionRowProps {
  role?: 'checkbox' | 'radio';
  label: string;
  detail?: string;
  checked: boolean;
  onPress: () => void;
}

export function OptionRow({ role = 'checkbox', label, detail, checked, onPress }: OptionRowProps): ReactElement {
  const { primary, outline, onStrong } = useColors();
  const fill = checked ? { backgroundColor: primary, borderColor: primary } : { borderColor: outline };
  return (
    <Touchable role={role} aria-checked={checked} onPress={onPress} style={styles.row}>
      <View style={[styles.mark, role === 'radio' && styles.round, fill]}>
        {checked && <Icon name="check" size={16} color={onStrong} />}
      </View>
      <Column gap={0} grow>
        <AppText>{label}</AppText>
        {detail ? (
          <AppText variant="small" muted>
            {detail}
          </AppText>
        ) : null}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: TOUCH, padding: 4, borderRadius: RADIUS },
  mark: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderWidth: 2, borderRadius: 6 },
  round: { borderRadius: 12 },
});
