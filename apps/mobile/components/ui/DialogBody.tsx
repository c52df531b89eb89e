import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { InvalidFieldsContext } from '@/contexts/InvalidFieldsContext';
import { useGutter } from '@/hooks/appearance';

export interface DialogBodyProps {
  scrollEnabled?: boolean;
  /** Each time it changes, the body scrolls to its first field with an error. */
  submitCount?: number;
  children: ReactNode;
}

const SCROLL_MARGIN = 8;

function measureTop(field: View, container: View): Promise<number> {
  return new Promise((resolve) => field.measureLayout(container, (_left, top) => resolve(top)));
}

export function DialogBody({ scrollEnabled, submitCount, children }: DialogBodyProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());

  useEffect(() => {
    const container = content.current;
    if (!container || invalidFields.size === 0) return;
    void Promise.all([...invalidFields].map((field) => measureTop(field, container))).then((offsets) =>
      scrollView.current?.scrollTo({ y: Math.min(...offsets) - SCROLL_MARGIN }),
    );
  }, [submitCount, invalidFields]);

  return (
    <ScrollView ref={scrollView} scrollEnabled={scrollEnabled} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false} style={[styles.content, { paddingHorizontal: useGutter() }]}>
        <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingTop: 4, paddingBottom: 20 },
});
