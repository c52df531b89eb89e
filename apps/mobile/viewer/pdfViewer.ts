// Importing the worker makes pdf.js run it in this page: a WebView cannot start one from a bundled file.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { getDocument, type PDFPageProxy, type RenderTask } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** The page says `ready`, the app answers with the PDF in base64, and the page says `shown` or `failed`. */
export type ViewerMessage = 'ready' | 'shown' | 'failed';

const PAGE_PIXELS = Math.min(1700, screen.width * devicePixelRatio * 2.5);
const pages = document.querySelector('main') as HTMLElement;
const webView = (window as { ReactNativeWebView?: { postMessage: (message: string) => void } }).ReactNativeWebView;

function tell(message: ViewerMessage): void {
  if (webView) webView.postMessage(message);
  else window.parent.postMessage(message, location.origin);
}

/** Only pages near the screen hold pixels, so a long report fits in a phone's memory. */
function addPage(page: PDFPageProxy, count: number): void {
  const viewport = page.getViewport({ scale: PAGE_PIXELS / page.getViewport({ scale: 1 }).width });
  const canvas = pages.appendChild(document.createElement('canvas'));
  canvas.style.aspectRatio = String(viewport.width / viewport.height);
  canvas.setAttribute('role', 'img');
  canvas.setAttribute('aria-label', `Página ${page.pageNumber} de ${count}`);
  let drawing: RenderTask | undefined;
  const redraw = (entries: IntersectionObserverEntry[]): void => {
    const near = entries[entries.length - 1]?.isIntersecting;
    drawing?.cancel();
    canvas.width = near ? viewport.width : 1;
    canvas.height = near ? viewport.height : 1;
    drawing = near ? page.render({ canvas, viewport }) : undefined;
    drawing?.promise.then(
      () => tell('shown'),
      (error: Error) => error.name !== 'RenderingCancelledException' && tell('failed'),
    );
  };
  new IntersectionObserver(redraw, { root: document, rootMargin: '100%' }).observe(canvas);
}

async function show(base64: string): Promise<void> {
  const pdf = await getDocument({ data: atob(base64), isEvalSupported: false }).promise;
  pages.replaceChildren();
  for (let number = 1; number <= pdf.numPages; number += 1) addPage(await pdf.getPage(number), pdf.numPages);
}

// Android's WebView sends its messages to the document, and they reach the window only while being captured.
window.addEventListener(
  'message',
  (event: MessageEvent<string>) => {
    if (webView || event.origin === location.origin) show(event.data).catch(() => tell('failed'));
  },
  { capture: true },
);

let zoom = 1;
document.querySelectorAll('button').forEach((button) =>
  button.addEventListener('click', () => {
    zoom = Math.min(3, Math.max(1, zoom + Number(button.value)));
    pages.style.setProperty('--zoom', String(zoom));
  }),
);

tell('ready');
