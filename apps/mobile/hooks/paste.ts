import { useEffect, type RefObject } from 'react';
import { Platform, type TextInput } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** In a browser, hands over pasted text that matches `pattern`, such as cells from Excel, in place of typing it. */
export function usePaste(input: RefObject<TextInput | null>, pattern: RegExp, take: (text: string) => void): void {
  const onPaste = useLatestCallback((event: ClipboardEvent) => {
    const text = event.clipboardData?.getData('text/plain') ?? '';
    if (!pattern.test(text)) return;
    event.preventDefault();
    take(text);
  });
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const element = input.current as unknown as HTMLElement;
    element.addEventListener('paste', onPaste);
    return () => element.removeEventListener('paste', onPaste);
  }, [input, onPaste]);
}
