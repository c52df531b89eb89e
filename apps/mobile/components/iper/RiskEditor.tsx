import type { IperMatrix, IperRow } from '@treile/domain';
import { useCallback, useImperativeHandle, useMemo, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Placeholder } from '@/components/ui/Placeholder';
import { Row } from '@/components/ui/Row';
import { SortableList } from '@/components/ui/SortableList';
import { useColors, useDesktop } from '@/hooks/appearance';
import { matchesFilters } from '@/hooks/iper';
import { withUnsaved, type MatrixEditor } from '@/hooks/iperEditor';
import { useUrlFilters } from '@/hooks/lists';
import { toast } from '@/services/toast';
import { EditableRisk, type RowDialog } from './EditableRisk';
import { GridFrame } from './GridFrame';
import { RiskFilters } from './RiskFilters';
import { RowDialogs } from './RowDialogs';
import { useGridControl } from './useGridControl';

interface RiskEditorProps {
  matrix: IperMatrix;
  editor: MatrixEditor;
  ref: Ref<{ add: () => void }>;
}

export function RiskEditor({ matrix, editor, ref }: RiskEditorProps): ReactElement {
  const { rows: saved, scale } = matrix;
  const [{ q, level, cell }] = useUrlFilters();
  const desktop = useDesktop();
  const { soft } = useColors().tones.neutral;
  const [dialog, setDialog] = useState<RowDialog>();
  const [addedId, setAddedId] = useState<string>();
  const unsaved = useStore(editor.store, (state) => state.unsaved);
  const removed = useStore(editor.store, (state) => state.removed.at(-1)?.row);
  const openId = useStore(editor.store, (state) => state.cell?.id);
  const filtering = Boolean(q || level || cell);
  // The row being edited stays in view even once it no longer matches.
  const pinnedId = filtering ? openId : undefined;
  const shown = useMemo(() => {
    const rows = withUnsaved(saved, unsaved);
    return filtering ? rows.filter((row) => row.id === pinnedId || matchesFilters(row, { q, level, cell })) : rows;
  }, [saved, unsaved, filtering, pinnedId, q, level, cell]);
  const grid = useGridControl(editor, shown, scale);
  useImperativeHandle(ref, () => ({ add: () => setDialog({ type: 'add', row: editor.rows().at(-1) }) }));
  const renderItem = useCallback(
    (row: IperRow, above: IperRow | undefined, handle: ReactElement | null) => (
      <EditableRisk {...{ row, above, handle, scale, editor, grid }} onOpen={setDialog} />
    ),
    [scale, editor, grid],
  );
  const showAdded = (id?: string): void => {
    editor.store.setState({ cell: null });
    setAddedId(id);
  };
  return (
    <>
      <RiskFilters rows={saved} scale={scale} />
      {removed?.hazard ? (
        <Row role="status" gap={0} style={[styles.undo, desktop && styles.wideUndo, { backgroundColor: soft }]}>
          <AppText grow numberOfLines={1}>{`Eliminó «${removed.hazard}»`}</AppText>
          <Button kind="plain" label="Deshacer" onPress={editor.undo} />
          <IconButton icon="close" label="Cerrar el aviso" onPress={() => editor.store.setState({ removed: [] })} />
        </Row>
      ) : null}
      {shown.length === 0 ? (
        <Placeholder
          icon={filtering ? 'search' : 'table'}
          text={filtering ? 'Ningún riesgo coincide.' : 'Agregue el primer riesgo de esta matriz.'}
        />
      ) : (
        <GridFrame>
          <SortableList
            items={shown}
            renderItem={renderItem}
            shownId={openId ?? addedId}
            usualHeight={desktop ? 56 : 150}
            onMove={(id, afterId) => void editor.move(id, afterId).catch(toast.failure)}
          />
        </GridFrame>
      )}
      {desktop && shown.length > 0 && (
        <AppText variant="small" muted style={styles.help}>
          Tab y Enter avanzan, y al final agregan una fila. En cualquier celda puede pegar filas de Excel: proceso,
          tarea, peligro, riesgo, P, C y controles.
        </AppText>
      )}
      {dialog && (
        <RowDialogs
          dialog={dialog}
          matrix={matrix}
          editor={editor}
          onAdded={showAdded}
          onClose={() => setDialog(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  undo: { marginHorizontal: 16, marginTop: 8, paddingLeft: 12, borderRadius: 8 },
  wideUndo: { marginHorizontal: 24, marginTop: 0, marginBottom: 12 },
  help: { paddingHorizontal: 24, paddingBottom: 12 },
});
