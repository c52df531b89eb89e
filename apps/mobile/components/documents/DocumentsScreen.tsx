import { documentKindLabels, isInFolder } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choices';
import { archivedFilter, FilterBar, type Filter } from '@/components/ui/FilterBar';
import { optionsOf } from '@/components/ui/options';
import { useCan } from '@/hooks/account';
import { useDesktop } from '@/hooks/appearance';
import { useCompanyId } from '@/hooks/companies';
import { photographDocument, useDocuments, useFolders, type Place } from '@/hooks/documents';
import { isBlank, isFiltered, useUrlFilters } from '@/hooks/lists';
import { pickFiles, type PickedFile } from '@/services/uploads';
import { DocumentList } from './DocumentList';
import { FolderDialog } from './FolderDialog';
import { FolderTree } from './FolderTree';
import { UploadDialog } from './UploadDialog';

const kindFilter: Filter = {
  name: 'kind',
  label: 'Tipo',
  all: 'Todos los tipos',
  options: optionsOf(documentKindLabels),
};
const libraries = optionsOf({ company: 'De la empresa', organization: 'De la organización' });

export function DocumentsScreen(): ReactElement {
  const [{ owner = 'company', folder = '', ...filters }, choose] = useUrlFilters();
  const companyId = useCompanyId();
  const desktop = useDesktop();
  const mayEdit = useCan('documents.edit');
  const folders = useFolders();
  const [dialog, setDialog] = useState<'new' | 'rename' | PickedFile[]>();
  // A search or a filter looks through every folder of both libraries.
  const searching = isFiltered(filters);
  const documents = useDocuments(searching ? filters : { ...filters, owner, folder: folder || '/' });
  const place = { companyId: owner === 'company' ? companyId : null, folder };
  const names = folder ? folder.split('/') : [];
  const inside = folders.filter(
    (each) =>
      !searching &&
      each.companyId === place.companyId &&
      each.depth === names.length + 1 &&
      isInFolder(each.folder, folder),
  );

  const open = (to: Place): void =>
    choose({ owner: to.companyId ? undefined : 'organization', folder: to.folder, q: '', kind: '', archived: '' });
  const upload = (files: PickedFile[]): void => setDialog(files.length > 0 ? files : undefined);
  const uploadAction = mayEdit && {
    label: 'Subir archivos',
    icon: 'import' as const,
    onPress: () => pickFiles({ multiple: true }).then(upload),
  };
  const isEmpty = inside.length === 0 && isBlank(documents, filters);
  const close = (): void => setDialog(undefined);
  return (
    <Screen
      title="Documentos"
      subtitle={desktop && !searching ? names.join(' › ') : undefined}
      primary={!isEmpty && uploadAction}
      actions={[mayEdit && { label: 'Nueva carpeta', icon: 'folder', onPress: () => setDialog('new') }]}
      menu={[
        mayEdit && { label: 'Fotografiar', icon: 'camera', onPress: () => photographDocument().then(upload) },
        mayEdit && folder !== '' && { label: 'Renombrar carpeta', icon: 'edit', onPress: () => setDialog('rename') },
      ]}
    >
      <FilterBar searchLabel="Buscar documento" filters={[kindFilter, archivedFilter]} />
      {!desktop && !searching && (
        <View style={styles.place}>
          {folder ? (
            <Button
              kind="plain"
              icon="previous"
              label={names.join(' › ')}
              onPress={() => choose({ folder: names.slice(0, -1).join('/') })}
              style={styles.up}
            />
          ) : (
            <Choices<string>
              label="Biblioteca"
              options={libraries}
              value={owner}
              onChange={(chosen) => choose({ owner: chosen })}
            />
          )}
        </View>
      )}
      <View style={styles.columns}>
        {desktop && <FolderTree folders={folders} current={searching ? undefined : place} onOpen={open} />}
        <View style={styles.list}>
          <DocumentList folders={inside} documents={documents} uploadAction={uploadAction} onOpenFolder={open} />
        </View>
      </View>
      {typeof dialog === 'string' && (
        <FolderDialog place={place} renaming={dialog === 'rename'} onDone={open} onClose={close} />
      )}
      {Array.isArray(dialog) && <UploadDialog files={dialog} target={place} onClose={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  place: { paddingHorizontal: 16, paddingTop: 8 },
  up: { alignSelf: 'flex-start', marginLeft: -8 },
  columns: { flex: 1, flexDirection: 'row' },
  list: { flex: 1 },
});
