import { documentKindLabels, dotted, formatDay, formatInstant, formatSize, type DocumentVersion } from '@treile/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FileDialog } from '@/components/files/FileDialog';
import { shareAction, type StoredFile } from '@/components/files/fileActions';
import { Screen } from '@/components/shell/Screen';
import { WaitingScreen } from '@/components/shell/WaitingScreen';
import { TimelineCard } from '@/components/timeline/TimelineCard';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { LinkCard } from '@/components/ui/LinkCard';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { archiveAction } from '@/components/ui/archiveAction';
import { useCan } from '@/hooks/account';
import { useNames } from '@/hooks/companies';
import { photographDocument } from '@/hooks/documents';
import { useRecord } from '@/hooks/records';
import { pickFiles, type PickedFile } from '@/services/uploads';
import { DocumentDialog } from './DocumentDialog';
import { Receipts } from './Receipts';
import { UploadDialog } from './UploadDialog';

const fileOf = ({ fileKey, fileName, mime }: DocumentVersion): StoredFile => ({ fileKey, name: fileName, mime });

export function DocumentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: document, ...loading } = useRecord('documents', id);
  const mayEdit = useCan('documents.edit');
  const nameOf = useNames();
  const [dialog, setDialog] = useState<'edit' | PickedFile[]>();
  const [viewed, setViewed] = useState<DocumentVersion>();
  if (!document) return <WaitingScreen title="Documento" parent="/documents" {...loading} />;
  const { title, kind, folder, companyId, reviewOn, versions } = document;
  const upload = (files: PickedFile[]): void => setDialog(files.length > 0 ? files : undefined);
  const close = (): void => setDialog(undefined);
  return (
    <Screen
      title={title}
      subtitle={dotted(kind && documentKindLabels[kind], `Versión ${document.version}`)}
      parent="/documents"
      actions={[shareAction(fileOf(document))]}
      primary={{ label: 'Abrir', icon: 'show', onPress: () => setViewed(document) }}
      menu={[
        mayEdit && { label: 'Editar o mover', icon: 'edit', onPress: () => setDialog('edit') },
        mayEdit && { label: 'Fotografiar versión', icon: 'camera', onPress: () => photographDocument().then(upload) },
        mayEdit && archiveAction('documents', document),
      ]}
    >
      <Page aside={<TimelineCard entityId={id} />}>
        {document.archivedAt && <Notice tone="neutral" icon="archive" text="Este documento está archivado." />}
        <Card>
          <Facts
            facts={{
              Biblioteca: companyId ? nameOf(companyId) : 'De la organización',
              Carpeta: folder.replaceAll('/', ' › '),
              'Próxima revisión': reviewOn && formatDay(reviewOn),
            }}
          />
        </Card>
        <Section
          title="Versiones"
          action={
            mayEdit && {
              label: 'Subir nueva versión',
              icon: 'import',
              onPress: () => pickFiles({ multiple: false }).then(upload),
            }
          }
        >
          {versions.map((each) => (
            <LinkCard
              key={each.version}
              icon="file"
              title={`Versión ${each.version} · ${each.fileName}`}
              detail={dotted(nameOf(each.uploadedBy), formatInstant(each.uploadedAt), formatSize(each.size))}
              onPress={() => setViewed(each)}
            >
              {each.version === document.version && <Badge label="Vigente" tone="success" />}
            </LinkCard>
          ))}
        </Section>
        {mayEdit && !document.archivedAt && <Receipts document={document} />}
      </Page>
      {viewed && <FileDialog file={fileOf(viewed)} onClose={() => setViewed(undefined)} />}
      {dialog === 'edit' && <DocumentDialog document={document} onClose={close} />}
      {Array.isArray(dialog) && <UploadDialog files={dialog} target={{ documentId: id }} onClose={close} />}
    </Screen>
  );
}
