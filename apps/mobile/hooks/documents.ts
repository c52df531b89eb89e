import { chileDay, chileTime, fold, isInFolder, type LibraryDocument } from '@treile/domain';
import { now } from '@/services/clock';
import { releaseFiles, uploadHeldFile } from '@/services/files';
import { holdImage, pickImages } from '@/services/photos';
import type { PickedFile } from '@/services/uploads';
import { useCompanyId } from './companies';
import { useList, useWholeList, type Filters, type ListRules, type LoadedList } from './lists';

const listRules: ListRules<LibraryDocument> = {
  collection: 'documents',
  defaultSort: 'title',
  sorts: { title: ({ title }) => fold(title), uploadedAt: ({ uploadedAt }) => uploadedAt },
  searchText: ({ title, folder, fileName }) => `${title} ${folder} ${fileName}`,
  filters: {
    companyId: ({ companyId }, chosen) => companyId === null || companyId === chosen,
    owner: ({ companyId }, owner) => (companyId === null) === (owner === 'organization'),
    folder: ({ folder }, chosen) => (folder || '/') === chosen,
  },
};

export function useDocuments(filters: Filters): LoadedList<LibraryDocument> {
  return useList(listRules, { ...filters, companyId: useCompanyId() });
}

/** A folder of a company's library or, with no company, of the organization's. */
export interface Place {
  companyId: string | null;
  folder: string;
}

export interface Folder extends Place {
  id: string;
  name: string;
  depth: number;
  count: number;
}

/** Both libraries' folders in tree order, each led by its top. */
export function useFolders(): Folder[] {
  const current = useCompanyId();
  const { items } = useWholeList('documents', current);
  return [current, null].flatMap((companyId) => {
    const paths = items
      .filter((document) => document.companyId === companyId && !document.archivedAt)
      .map(({ folder }) => folder);
    const withAncestors = [...new Set(paths)].flatMap((path) =>
      path.split('/').map((_name, index, names) => names.slice(0, index + 1).join('/')),
    );
    const treeKey = (path: string): string => fold(path).replaceAll('/', '\0');
    return [...new Set(['', ...withAncestors])]
      .sort((a, b) => (treeKey(a) < treeKey(b) ? -1 : 1))
      .map((folder) => ({
        id: `${companyId}/${folder}`,
        companyId,
        folder,
        name: folder.split('/').at(-1) || (companyId ? 'De la empresa' : 'De la organización'),
        depth: folder ? folder.split('/').length : 0,
        count: paths.filter((path) => isInFolder(path, folder)).length,
      }));
  });
}

export async function photographDocument(): Promise<PickedFile[]> {
  const fileKeys = await Promise.all((await pickImages('camera', 1)).map((uri) => holdImage(uri)));
  const name = `Foto ${chileDay(now())} ${chileTime(now()).replace(':', '.')}.jpg`;
  return fileKeys.map((key) => ({
    name,
    async upload(onProgress) {
      await uploadHeldFile({ key, name }, { onUploadProgress: ({ progress = 0 }) => onProgress(progress) });
      await releaseFiles([key]);
      return key;
    },
  }));
}
