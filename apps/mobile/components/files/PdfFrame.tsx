import { useQuery } from '@tanstack/react-query';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import viewerPage from '@/assets/generated/pdfViewer.html';
import { Waiting } from '@/components/ui/Waiting';
import type { ViewerMessage } from '@/viewer/pdfViewer';

export interface PdfFrameProps {
  title: string;
  /** Whatever it returns is posted back to the viewer page. */
  onMessage: (message: ViewerMessage) => string | void;
}

async function readViewerPage(): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(viewerPage).downloadAsync();
  return new File(localUri ?? uri).text();
}

/** Android's WebView shows no PDFs, so it loads the pdf.js page that ships inside the app. */
export function PdfFrame({ title, onMessage }: PdfFrameProps): ReactElement {
  const view = useRef<WebView>(null);
  const {
    data: html,
    error,
    refetch,
  } = useQuery({ queryKey: ['pdf-viewer'], queryFn: readViewerPage, staleTime: 'static' });
  if (!html) return <Waiting error={error} retry={refetch} />;
  return (
    <WebView
      ref={view}
      aria-label={title}
      originWhitelist={['*']}
      source={{ html }}
      // Short of memory, the system ends the page and would leave the view blank.
      onContentProcessDidTerminate={() => onMessage('failed')}
      onRenderProcessGone={() => onMessage('failed')}
      onMessage={({ nativeEvent }) => {
        const reply = onMessage(nativeEvent.data as ViewerMessage);
        if (reply) view.current?.postMessage(reply);
      }}
    />
  );
}
