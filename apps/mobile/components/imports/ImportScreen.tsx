import type { ImportKind } from '@treile/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Placeholder } from '@/components/ui/Placeholder';
import { pickFiles } from '@/services/uploads';
import { ImportReview, type UploadedFile } from './ImportReview';
import { importKinds } from './kinds';

export function ImportScreen(): ReactElement {
  const { kind } = useLocalSearchParams<{ kind: ImportKind }>();
  const [file, setFile] = useState<UploadedFile>();
  const [progress, setProgress] = useState<number>();
  if (!Object.hasOwn(importKinds, kind)) return <Redirect href="/" />;

  const choose = async (): Promise<void> => {
    const [picked] = await pickFiles({ multiple: false });
    if (picked)
      setFile({ name: picked.name, fileKey: await picked.upload(setProgress).finally(() => setProgress(undefined)) });
  };
  if (file) return <ImportReview key={file.fileKey} kind={kind} file={file} onChooseOther={choose} />;
  const { title, hint, parent } = importKinds[kind];
  return (
    <Screen title={title} parent={parent} progress={progress}>
      <Placeholder
        icon="import"
        text={`Elija su archivo .xlsx, .xls o .csv, tal como está. ${hint} Verá el resultado antes de confirmar.`}
        action={{ label: 'Elegir archivo', onPress: choose }}
      />
    </Screen>
  );
}
