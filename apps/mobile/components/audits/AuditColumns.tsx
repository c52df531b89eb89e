import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RefusalNotice } from '@/components/sync/RefusalNotice';
import { useGutter } from '@/hooks/appearance';
import { useRefusedWrite } from '@/hooks/sync';

interface AuditColumnsProps {
  auditId: string;
  aside: ReactNode;
  children: ReactNode;
}

/** The checklist, and on a desktop a column beside it that scrolls on its own. */
export function AuditColumns({ auditId, aside, children }: AuditColumnsProps): ReactElement {
  const gutter = useGutter();
  return (
    <View style={styles.columns}>
      <View style={styles.main}>
        {useRefusedWrite(auditId) && (
          <View style={[styles.refusal, { paddingHorizontal: gutter }]}>
            <RefusalNotice recordId={auditId} />
          </View>
        )}
        {children}
      </View>
      {aside && (
        <ScrollView style={styles.aside} contentContainerStyle={styles.cards}>
          {aside}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  refusal: { paddingVertical: 8 },
  aside: { flexGrow: 0, width: '36%', maxWidth: 440 },
  cards: { gap: 12, paddingRight: 24, paddingBottom: 24 },
});
