import { RISK_TEXT_LENGTH, scoresOf, scoreWords, suggest, type IperRow, type Scale } from '@treile/domain';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, View, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { AppText } from '@/components/ui/AppText';
import { Input } from '@/components/ui/Input';
import { useColors } from '@/hooks/appearance';
import { useSuggestions } from '@/hooks/iper';
import { usePaste } from '@/hooks/paste';
import { gridColumns, type GridControl, type GridField } from './grid';

interface CellInputProps {
  row: IperRow;
  field: GridField;
  scale: Scale;
  grid: GridControl;
}

const SAVE_PAUSE_MS = 600;
const MOST_OFFERED = 4;

/** The grid's one open cell. Typing redraws only this, and is saved at a pause and on leaving. */
export function CellInput({ row, field, scale, grid }: CellInputProps): ReactElement {
  const isScore = field === 'probability' || field === 'consequence';
  const { soft } = useColors().tones.info;
  const known = useSuggestions(field);
  const input = useRef<TextInput>(null);
  const unsaved = useRef<string>(undefined);
  const [typed, setTyped] = useState<string>();
  const [marked, setMarked] = useState(-1);
  const offered = isScore ? [] : typed ? suggest(known, typed).slice(0, MOST_OFFERED) : [];

  const save = useLatestCallback(() => {
    if (unsaved.current !== undefined) grid.save(row.id, field, isScore ? Number(unsaved.current) : unsaved.current);
    unsaved.current = undefined;
  });
  const type = (text: string): void => {
    const value = isScore ? text.slice(-1) : text;
    if (isScore && value && !scoresOf(scale).includes(Number(value))) return;
    setTyped((unsaved.current = value));
    setMarked(-1);
  };
  useEffect(() => {
    const timer = setTimeout(save, isScore ? 0 : SAVE_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, isScore, save]);
  useEffect(() => save, [save]);

  usePaste(input, /\t/, (text) => grid.paste(row.id, text));
  useEffect(() => {
    if (Platform.OS === 'web') (input.current as unknown as HTMLTextAreaElement).select();
  }, []);

  const onKeyPress = (event: TextInputKeyPressEvent): void => {
    const { key, shiftKey } = event.nativeEvent as KeyboardEvent;
    const vertical = { ArrowDown: 1, ArrowUp: -1 }[key];
    const chosen = offered[marked];
    // As in Excel, arrows leave a cell only until typing starts. Shift+Enter breaks the line.
    if (vertical && offered.length > 0) setMarked((marked + vertical + offered.length) % offered.length);
    else if (vertical && (isScore || typed === undefined)) grid.step(vertical, 0);
    else if (key === 'Escape') grid.close();
    else if (key === 'Tab' || (key === 'Enter' && !shiftKey)) {
      if (chosen) type(chosen);
      save();
      grid.step(key === 'Enter' ? 1 : 0, key === 'Enter' ? 0 : shiftKey ? -1 : 1);
    } else return;
    event.preventDefault();
  };

  return (
    <View style={[gridColumns[field].style, styles.cell]}>
      <Input
        ref={input}
        autoFocus
        label={gridColumns[field].title}
        multiline
        inputMode={isScore ? 'numeric' : 'text'}
        maxLength={RISK_TEXT_LENGTH}
        value={typed ?? String(row[field] || '')}
        onChange={type}
        onKeyPress={onKeyPress}
        onBlur={save}
        style={styles.input}
      />
      {isScore && (
        <AppText variant="small" muted style={styles.offer}>
          {Object.entries(scoreWords[scale][field])
            .map((pair) => pair.join(' '))
            .join('\n')}
        </AppText>
      )}
      {offered.map((text, index) => (
        <Pressable
          key={text}
          role="button"
          tabIndex={-1}
          onPress={() => {
            type(text);
            input.current?.focus();
          }}
          style={[styles.offer, index === marked && { backgroundColor: soft }]}
        >
          <AppText variant="small" tone="info" numberOfLines={2}>
            {text}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: 8, paddingVertical: 4 },
  input: { minHeight: 40, marginHorizontal: -7, paddingHorizontal: 6, paddingTop: 8, paddingBottom: 8, fontSize: 15 },
  offer: { paddingVertical: 4 },
});
