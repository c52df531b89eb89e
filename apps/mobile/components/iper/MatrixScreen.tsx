import { counted, dotted, formatDay } from '@treile/domain';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { exportAction } from '@/components/files/fileActions';
import { Screen } from '@/components/shell/Screen';
import { WaitingScreen } from '@/components/shell/WaitingScreen';
import { RefusalNotice } from '@/components/sync/RefusalNotice';
import { TimelineDialog } from '@/components/timeline/TimelineDialog';
import { archiveAction } from '@/components/ui/archiveAction';
import type { Action } from '@/components/ui/Button';
import { useCan } from '@/hooks/account';
import { useMatrix } from '@/hooks/iper';
import { createMatrixEditor } from '@/hooks/iperEditor';
import { Failure } from '@/services/errors';
import { CopyMatrixDialog } from './CopyMatrixDialog';
import { MatrixDialog } from './MatrixDialog';
import { PublishDialog } from './PublishDialog';
import { RiskEditor } from './RiskEditor';
import { RiskTable } from './RiskTable';
import { restoreAction } from './RowDialogs';
import { UnpublishedBar } from './UnpublishedBar';
import { VersionsDialog } from './VersionsDialog';

export function MatrixScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: matrix, ...loading } = useMatrix(id);
  const mayEdit = useCan('iper.edit');
  const editor = useMemo(() => createMatrixEditor(id), [id]);
  const unsaved = useStore(editor.store, (state) => state.unsaved.filter(({ row }) => row.hazard || row.risk).length);
  const rows = useRef<{ add: () => void }>(null);
  const [dialog, setDialog] = useState<'edit' | 'copy' | 'publish' | 'versions' | 'history'>();
  if (!matrix) return <WaitingScreen title="Matriz IPER" parent="/iper-matrices" {...loading} />;

  const close = (): void => setDialog(undefined);
  // A file or a version must never lack a row that the screen shows.
  const onceSaved = (action: Action): Action => ({
    ...action,
    onPress: () =>
      unsaved > 0
        ? Promise.reject(new Failure(`Primero complete o elimine ${counted(unsaved, 'fila')} sin guardar.`))
        : action.onPress(),
  });
  const [lastVersion] = matrix.versions;
  const isPublished = lastVersion !== undefined && !(matrix.updatedAt > lastVersion.createdAt);
  const publish =
    mayEdit && onceSaved({ label: 'Publicar versión', icon: 'seal', onPress: () => setDialog('publish') });

  return (
    <Screen
      title={matrix.name}
      subtitle={dotted(
        unsaved > 0 && `${unsaved} sin guardar`,
        counted(matrix.rows.length, 'riesgo'),
        isPublished ? `Versión ${lastVersion.version} publicada` : `Versión ${matrix.version} en edición`,
        matrix.reviewOn && `Revisión: ${formatDay(matrix.reviewOn)}`,
      )}
      parent="/iper-matrices"
      actions={[onceSaved(exportAction(`/iper-matrices/${id}/export`))]}
      primary={mayEdit && { label: 'Agregar riesgo', icon: 'add', onPress: () => rows.current?.add() }}
      menu={[
        publish,
        { label: 'Versiones publicadas', icon: 'file', onPress: () => setDialog('versions') },
        mayEdit && { label: 'Editar datos', icon: 'edit', onPress: () => setDialog('edit') },
        mayEdit && onceSaved({ label: 'Copiar a otro lugar', icon: 'version', onPress: () => setDialog('copy') }),
        { label: 'Historial', icon: 'history', onPress: () => setDialog('history') },
        mayEdit && archiveAction('iper-matrices', matrix),
      ]}
    >
      <RefusalNotice recordId={id} />
      {mayEdit ? (
        <RiskEditor ref={rows} matrix={matrix} editor={editor} />
      ) : (
        <RiskTable rows={matrix.rows} scale={matrix.scale} />
      )}

      {publish && !isPublished && matrix.rows.length > 0 && <UnpublishedBar publishAction={publish} />}
      {dialog === 'edit' && <MatrixDialog matrix={matrix} onClose={close} />}
      {dialog === 'copy' && <CopyMatrixDialog matrix={matrix} onClose={close} />}
      {dialog === 'publish' && <PublishDialog matrix={matrix} onClose={close} />}
      {dialog === 'versions' && <VersionsDialog versions={matrix.versions} onClose={close} />}
      {dialog === 'history' && (
        <TimelineDialog
          entityId={id}
          actionFor={(entry) => mayEdit && restoreAction(editor, entry, close)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
