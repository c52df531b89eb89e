import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Icon } from './Icon';
import { Input } from './Input';

interface SearchBoxProps {
  label: string;
  value: string | undefined;
  onChange: (text: string) => void;
}

const PAUSE_MS = 150;

/** Reports what was typed once the typing pauses. */
export function SearchBox({ label, value = '', onChange }: SearchBoxProps): ReactElement {
  const [typed, setTyped] = useState<string>();
  const report = useLatestCallback(onChange);
  if (typed === value) setTyped(undefined);
  useEffect(() => {
    const timer = typed === undefined ? undefined : setTimeout(() => report(typed), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, report]);
  return (
    <View style={styles.box}>
      <Input
        label={label}
        placeholder={label}
        value={typed ?? value}
        onChange={setTyped}
        inputMode="search"
        autoCorrect={false}
        maxLength={100}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="search" size={18} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: { paddingLeft: 40 },
  icon: { position: 'absolute', left: 12, pointerEvents: 'none' },
});
