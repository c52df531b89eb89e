import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useColors, useControlLook } from '@/hooks/appearance';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { Option } from './options';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface ChoicesProps<Value extends string> {
  label: string;
  value: Value | null | undefined;
  options: Option<Value>[];
  onChange: (value: Value) => void;
}

/** A few options side by side, one tap each. */
export function Choices<Value extends string>({ label, value, options, onChange }: ChoicesProps<Value>): ReactElement {
  const { tones, onStrong } = useColors();
  const look = useControlLook();
  const choose = (chosen: Value): void => {
    if (Platform.OS !== 'web') void selectionAsync();
    onChange(chosen);
  };
  return (
    <Row role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => {
        const chosen = option.value === value;
        const { strong } = tones[option.tone ?? 'info'];
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            aria-label={option.label}
            onPress={() => choose(option.value)}
            style={[look, styles.choice, chosen && { backgroundColor: strong, borderColor: strong }]}
          >
            {chosen && option.icon && <Icon name={option.icon} size={16} color={onStrong} />}
            <AppText variant={chosen ? 'strong' : 'body'} center style={[styles.label, chosen && { color: onStrong }]}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 2,
  },
  label: { flexShrink: 1, fontSize: 14 },
});
