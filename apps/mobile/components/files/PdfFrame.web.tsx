import { useEffect, useRef, type ReactElement } from 'react';
import type { PdfFrameProps } from './PdfFrame';

export function PdfFrame({ title, onMessage }: PdfFrameProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  useEffect(() => {
    const hear = ({ source, data }: MessageEvent): void => {
      const reply = source === frame.current?.contentWindow && onMessage(data);
      if (reply) source?.postMessage(reply);
    };
    window.addEventListener('message', hear);
    return () => window.removeEventListener('message', hear);
  }, [onMessage]);
  return <iframe ref={frame} title={title} src="/viewer/pdf.html" style={{ flex: 1, border: 0 }} />;
}
