import { describeEntry, dotted, formatInstant, type NameLookup, type TimelineEntry } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button, type Actions } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { useColors } from '@/hooks/appearance';

interface TimelineItemProps {
  entry: TimelineEntry;
  nameOf: NameLookup;
  last: boolean;
  action?: Actions[number];
}

const DETAILS_SHOWN = 4;
/** Past this, the entry was made offline, and both times matter as evidence. */
const NOTABLE_DELAY_MS = 120_000;

export function TimelineItem({ entry, nameOf, last, action }: TimelineItemProps): ReactElement {
  const { primary, border } = useColors();
  const [whole, setWhole] = useState(false);
  const { sentence, details } = describeEntry(entry, nameOf);
  const shown = whole ? details : details.slice(0, DETAILS_SHOWN);
  const delayed = Date.parse(entry.at) - Date.parse(entry.deviceAt) > NOTABLE_DELAY_MS;
  return (
    <View role="listitem" style={styles.item}>
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: primary }]} />
        {!last && <View style={[styles.line, { backgroundColor: border }]} />}
      </View>
      <Column gap={2} grow style={!last && styles.spaced}>
        <AppText>{sentence}</AppText>
        <AppText variant="small" muted>
          {dotted(formatInstant(entry.deviceAt), delayed && `recibido el ${formatInstant(entry.at)}`)}
        </AppText>
        {shown.map((detail, index) => (
          <AppText key={index} variant="small">
            {detail}
          </AppText>
        ))}
        {shown.length < details.length && (
          <Button
            kind="plain"
            label={`Ver ${details.length - shown.length} más`}
            onPress={() => setWhole(true)}
            style={styles.more}
          />
        )}
        {action && <Button {...action} kind="plain" style={styles.more} />}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center', paddingTop: 7 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  line: { flex: 1, width: 2, marginTop: 6 },
  spaced: { paddingBottom: 16 },
  more: { alignSelf: 'flex-start', marginLeft: -8 },
});
