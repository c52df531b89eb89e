import { describeChanges, dotted, formatInstant, iperRowWording, type RowChange } from '@treile/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { exportAction } from '@/components/files/fileActions';
import { Screen } from '@/components/shell/Screen';
import { WaitingScreen } from '@/components/shell/WaitingScreen';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { TwoLines } from '@/components/ui/TwoLines';
import { useRecord } from '@/hooks/records';
import { RiskTable } from './RiskTable';

function ChangeCard({ before, after }: RowChange): ReactElement {
  const row = after ?? before;
  return (
    <Card>
      <Row top>
        <TwoLines title={`${row?.hazard}: ${row?.risk}`} detail={`${row?.process} › ${row?.task}`} />
        {before && after ? (
          <Badge label="Modificado" tone="info" />
        ) : after ? (
          <Badge label="Agregado" tone="success" />
        ) : (
          <Badge label="Eliminado" tone="danger" />
        )}
      </Row>
      {before && after && (
        <AppText variant="small">
          {describeChanges(iperRowWording, { before: { ...before }, after: { ...after } }, String).join('\n')}
        </AppText>
      )}
    </Card>
  );
}

export function VersionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: version, ...loading } = useRecord('iper-versions', id);
  const [comparing, setComparing] = useState(false);
  if (!version) return <WaitingScreen title="Versión publicada" parent="/iper-matrices" {...loading} />;
  const { name, matrixId, changes } = version;
  return (
    <Screen
      title={`${name}, versión ${version.version}`}
      subtitle={dotted(version.reason, formatInstant(version.publishedAt))}
      parent={`/iper-matrices/${matrixId}`}
      actions={[version.version > 1 && { label: `Ver cambios (${changes.length})`, onPress: () => setComparing(true) }]}
      primary={exportAction(`/iper-matrices/${matrixId}/export`, { versionId: id })}
    >
      <RiskTable rows={version.rows} scale={version.scale} />
      {comparing && (
        <Dialog
          title={`Cambios desde la versión ${version.version - 1}`}
          size="full"
          onClose={() => setComparing(false)}
        >
          <FlatList
            data={changes}
            contentContainerStyle={styles.changes}
            renderItem={({ item }) => <ChangeCard {...item} />}
            ListEmptyComponent={<AppText muted>Se revisó sin cambiar ningún riesgo.</AppText>}
          />
        </Dialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  changes: { gap: 8, padding: 16 },
});
