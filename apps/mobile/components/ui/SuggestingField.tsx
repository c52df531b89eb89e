import { suggest } from '@treile/domain';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { TOUCH } from '@/constants/Layout';
import { Badge } from './Badge';
import { Column } from './Column';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

interface SuggestingFieldProps extends ComponentProps<typeof TextField> {
  /** The likeliest first. */
  suggestions: string[];
}

/** A text field that, once it has been entered, offers what was typed there before. */
export function SuggestingField({ suggestions, ...field }: SuggestingFieldProps): ReactElement {
  const [entered, setEntered] = useState(false);
  const offered = entered ? suggest(suggestions, field.value ?? '') : [];
  return (
    <Column gap={0}>
      <TextField {...field} onFocus={() => setEntered(true)} />
      {offered.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
        >
          {offered.map((text) => (
            <Touchable key={text} tabIndex={-1} onPress={() => field.onChange(text)} style={styles.suggestion}>
              <Badge label={text} tone="info" />
            </Touchable>
          ))}
        </ScrollView>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: { marginBottom: -12 },
  suggestion: { justifyContent: 'center', minHeight: TOUCH, maxWidth: 280, paddingRight: 8 },
});
