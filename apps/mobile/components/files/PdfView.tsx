import { fromByteArray } from 'base64-js';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Placeholder } from '@/components/ui/Placeholder';
import { Waiting } from '@/components/ui/Waiting';
import { useFileBytes } from '@/hooks/files';
import type { ViewerMessage } from '@/viewer/pdfViewer';
import type { StoredFile } from './fileActions';
import { PdfFrame } from './PdfFrame';

interface PdfViewProps {
  file: StoredFile;
}

export function PdfView({ file }: PdfViewProps): ReactElement {
  const { data: bytes, error, refetch } = useFileBytes(file.fileKey);
  const [state, setState] = useState<ViewerMessage>();
  if (!bytes) return <Waiting error={error} retry={refetch} />;
  if (state === 'failed')
    return (
      <Placeholder
        icon="problem"
        text="No se puede mostrar este PDF. Compártalo o descárguelo para abrirlo con otra aplicación."
      />
    );
  return (
    <>
      <PdfFrame
        title={file.name}
        onMessage={(message) => (message === 'ready' ? fromByteArray(bytes) : setState(message))}
      />
      {state !== 'shown' && (
        <View style={[StyleSheet.absoluteFill, styles.over]}>
          <Waiting />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  over: { pointerEvents: 'none' },
});
