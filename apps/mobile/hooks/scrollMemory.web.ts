import { useRoute } from '@react-navigation/native';
import { useRef } from 'react';
import type { ScrollMemory } from './scrollMemory';

export const useScrollMemory: ScrollMemory = (list) => {
  const { name, params } = useRoute();
  const key = `scroll/${name}/${Object.entries(params ?? {})
    .filter(([, value]) => value)
    .sort()}`;
  const wanted = useRef(Number(sessionStorage.getItem(key)));
  return {
    onScroll: ({ nativeEvent }) =>
      nativeEvent.layoutMeasurement.height > 0 && sessionStorage.setItem(key, String(nativeEvent.contentOffset.y)),
    // Rows and pages load as the list nears its end, so the place is reached in steps.
    onContentSizeChange(_width, height) {
      if (wanted.current === 0) return;
      list.current?.scrollToOffset({ offset: wanted.current, animated: false });
      if (height >= wanted.current + window.innerHeight) wanted.current = 0;
    },
  };
};
