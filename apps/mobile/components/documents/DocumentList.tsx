import { chileDay, counted, documentKindLabels, dotted, formatDay, type LibraryDocument } from '@treile/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Actions } from '@/components/ui/Button';
import { DeadlineBadge } from '@/components/ui/DeadlineBadge';
import { Icon } from '@/components/ui/Icon';
import { RecordList } from '@/components/ui/RecordList';
import { Row } from '@/components/ui/Row';
import type { TableColumn } from '@/components/ui/TableRow';
import { TwoLines } from '@/components/ui/TwoLines';
import type { Folder } from '@/hooks/documents';
import type { LoadedList } from '@/hooks/lists';

type Entry = Folder | LibraryDocument;

interface DocumentListProps {
  folders: Folder[];
  documents: LoadedList<LibraryDocument>;
  uploadAction: Actions[number];
  onOpenFolder: (folder: Folder) => void;
}

function heading(entry: Entry): ReactElement {
  return (
    <Row gap={12} style={{ flexGrow: 1, flexShrink: 1 }}>
      <Icon name={'title' in entry ? 'file' : 'folder'} size={22} tone={'title' in entry ? 'neutral' : 'info'} />
      {'title' in entry ? (
        <TwoLines
          title={entry.title}
          detail={dotted(
            entry.kind && documentKindLabels[entry.kind],
            `Versión ${entry.version}`,
            entry.folder.replaceAll('/', ' › '),
          )}
        />
      ) : (
        <TwoLines title={entry.name} detail={counted(entry.count, 'documento')} />
      )}
    </Row>
  );
}

const columns: TableColumn<Entry>[] = [
  { title: 'Nombre', sort: 'title', cell: heading },
  {
    title: 'Subido',
    width: 120,
    sort: 'uploadedAt',
    cell: (entry) => 'title' in entry && formatDay(chileDay(entry.uploadedAt)),
  },
  {
    title: 'Revisión',
    width: 184,
    cell: (entry) => 'title' in entry && entry.reviewOn && <DeadlineBadge due={entry.reviewOn} notice={30} />,
  },
];

export function DocumentList({ folders, documents, uploadAction, onOpenFolder }: DocumentListProps): ReactElement {
  return (
    <RecordList<Entry>
      list={{ ...documents, items: [...folders, ...documents.items] }}
      columns={columns}
      card={heading}
      onOpen={(entry) => ('title' in entry ? router.push(`/documents/${entry.id}`) : onOpenFolder(entry))}
      empty={{
        icon: 'folder',
        text: 'Aquí van los reglamentos, protocolos y procedimientos que todo el equipo consulta.',
        action: uploadAction,
      }}
    />
  );
}
