import { createElement, useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';
import type { WebView as RealWebView, WebViewMessageEvent, WebViewProps } from 'react-native-webview';

type Props = WebViewProps & { ref?: Ref<Pick<RealWebView, 'postMessage' | 'injectJavaScript'>> };

/** The inside of a WebView. No script runs there: a test plays the page's part. */
export interface WebPage {
  html: string;
  /** What the app posted to the page. */
  messages: string[];
  /** What the app had it run. */
  scripts: string[];
  say: (data: string) => void;
}

export class WebViews {
  private readonly open = new Set<WebPage>();

  /** The one that was opened last. */
  get page() {
    return [...this.open].at(-1);
  }

  module() {
    const { open } = this;
    function WebView({ ref, source, ...props }: Props) {
      const html = source && 'html' in source ? source.html : '';
      const [heard] = useState({ messages: [] as string[], scripts: [] as string[] });
      const latest = useRef(props);
      useEffect(() => void (latest.current = props));
      useImperativeHandle(ref, () => ({
        postMessage: (message) => heard.messages.push(message),
        injectJavaScript: (script) => heard.scripts.push(script),
      }));
      useEffect(() => {
        const say = (data: string) => latest.current.onMessage?.({ nativeEvent: { data } } as WebViewMessageEvent);
        const page = { ...heard, html, say };
        open.add(page);
        latest.current.onLoadEnd?.({ nativeEvent: { url: 'about:blank' } } as never);
        return () => void open.delete(page);
      }, [heard, html]);
      return createElement('WebView', props);
    }
    return { __esModule: true, default: WebView, WebView };
  }
}
