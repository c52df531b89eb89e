import { keepPreviousData, useQuery } from '@tanstack/react-query';
import {
  counted,
  dotted,
  type ImportKind,
  type ImportMapping,
  type ImportPreview,
  type ImportProblem,
  type ImportResult,
} from '@treile/domain';
import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SiteField } from '@/components/companies/SiteField';
import { Screen } from '@/components/shell/Screen';
import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Column';
import { LinkCard } from '@/components/ui/LinkCard';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { Waiting } from '@/components/ui/Waiting';
import { READING_WIDTH } from '@/constants/Layout';
import { useGutter } from '@/hooks/appearance';
import { useCompanyId, useUsualSiteId } from '@/hooks/companies';
import { api, request } from '@/services/api';
import { confirm } from '@/services/confirm';
import { sendOnline } from '@/services/saveOnline';
import { toast } from '@/services/toast';
import { FixRowDialog } from './FixRowDialog';
import { importKinds } from './kinds';
import { MappingDialog } from './MappingDialog';
import { MappingField } from './MappingField';

export interface UploadedFile {
  name: string;
  fileKey: string;
}

interface ImportReviewProps {
  kind: ImportKind;
  file: UploadedFile;
  onChooseOther: () => Promise<void>;
}

const outcomes = {
  add: { label: 'Se agrega', tone: 'success' },
  update: { label: 'Se actualiza', tone: 'info' },
  keep: { label: 'Sin cambios', tone: 'neutral' },
} as const;

export function ImportReview({
  kind,
  file: { name: fileName, fileKey },
  onChooseOther,
}: ImportReviewProps): ReactElement {
  const { title, parent, nameLabel, noSite, describe, resultAt } = importKinds[kind];
  const gutter = useGutter();
  const [siteId, setSiteId] = useState(useUsualSiteId());
  const [name, setName] = useState<string>();
  const [mapping, setMapping] = useState<ImportMapping>({});
  const [dialog, setDialog] = useState<'mapping' | ImportProblem>();
  const isImported = useRef(false);
  // The server deletes the file on import. One that is abandoned is deleted here.
  useEffect(
    () => () => {
      if (!isImported.current) request({ method: 'delete', url: `/files/${fileKey}` }).catch(() => undefined);
    },
    [fileKey],
  );
  const input = { kind, companyId: useCompanyId(), fileKey, mapping };
  const {
    data: preview,
    error,
    refetch,
    isFetching,
  } = useQuery({
    queryKey: ['import', input],
    queryFn: () => api.post<ImportPreview>('/imports/preview', input),
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
  });
  const other = { label: 'Elegir otro archivo', icon: 'file' as const, onPress: onChooseOther };
  if (!preview) {
    return (
      <Screen title={title} subtitle={fileName} parent={parent} primary={error && other}>
        <Waiting error={error} retry={refetch} />
      </Screen>
    );
  }

  const { rows, problems, questions, notes } = preview;
  const takesSite = noSite !== undefined && rows.some((row) => !row.site && (row.action ?? 'add') === 'add');
  const save = async (): Promise<void> => {
    const leftOut = {
      title: `${counted(problems.length, 'fila quedará', 'filas quedarán')} fuera`,
      message: 'Puede corregir cada una aquí mismo antes de importar.',
      accept: 'Importar el resto',
    };
    if (problems.length > 0 && !(await confirm(leftOut))) return;
    const result = await sendOnline<ImportResult>('post', '/imports', {
      ...input,
      mapping: { ...mapping, name, siteId: takesSite ? siteId : null },
    });
    isImported.current = true;
    toast.success(
      `Importación lista: ${dotted(counted(result.added, 'fila agregada', 'filas agregadas'), result.updated > 0 && counted(result.updated, 'actualizada'))}.`,
    );
    router.dismissTo(resultAt(result));
  };
  const mapped = { kind, preview, onChange: setMapping, mapping };
  const header = (
    <Column style={styles.header}>
      <LinkCard
        icon="table"
        title="Hoja y columnas"
        detail={`«${preview.mapping.sheet}», ${preview.mapping.headerRow ? `títulos en la fila ${preview.mapping.headerRow}` : 'sin fila de títulos'}`}
        onPress={() => setDialog('mapping')}
      />
      {questions.map(({ about, message }) => (
        <MappingField key={about} {...mapped} about={about} question={message} />
      ))}
      {nameLabel && <TextField label={nameLabel} value={name ?? preview.mapping.name} onChange={setName} />}
      {takesSite && <SiteField none={noSite} value={siteId} onChange={setSiteId} />}
      {notes.map((note) => (
        <Notice key={note} text={note} />
      ))}
      <Row wrap>
        {problems.length > 0 && <Badge tone="danger" label={`Con problemas: ${problems.length}`} />}
        {Object.entries(outcomes).map(([outcome, { label, tone }]) => {
          const count = rows.filter(({ action = 'add' }) => action === outcome).length;
          return count > 0 && <Badge key={outcome} tone={tone} label={`${label}: ${count}`} />;
        })}
      </Row>
    </Column>
  );
  const ready = rows.length > 0 && questions.length === 0 && !isFetching;
  return (
    <Screen
      title={title}
      subtitle={fileName}
      parent={parent}
      menu={[other]}
      primary={ready && { label: `Importar ${counted(rows.length, 'fila')}`, onPress: save }}
    >
      <FlatList
        data={[
          ...problems.map((problem) => ({ row: problem.row, problem, values: undefined })),
          ...rows.map((values) => ({ row: values.row, problem: undefined, values })),
        ]}
        keyExtractor={({ row }) => String(row)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingHorizontal: gutter }]}
        ListHeaderComponent={header}
        renderItem={({ item: { row, problem, values } }) => {
          if (!values)
            return (
              <LinkCard
                icon="problem"
                tone="danger"
                title={`Fila ${row}`}
                detail={problem.message}
                onPress={() => setDialog(problem)}
              />
            );
          const described = describe(values as Record<string, string>);
          return (
            <LinkCard
              title={described.title}
              detail={dotted(
                `Fila ${row}`,
                values.changes?.length ? `Cambia: ${values.changes.join(', ')}` : described.detail,
              )}
            >
              {values.action && <Badge {...outcomes[values.action]} />}
            </LinkCard>
          );
        }}
      />
      {dialog === 'mapping' && <MappingDialog {...mapped} onClose={() => setDialog(undefined)} />}
      {typeof dialog === 'object' && <FixRowDialog {...mapped} problem={dialog} onClose={() => setDialog(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 4, maxWidth: READING_WIDTH, paddingTop: 12, paddingBottom: 24 },
  header: { paddingBottom: 8 },
});
