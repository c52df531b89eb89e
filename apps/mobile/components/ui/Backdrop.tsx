import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/appearance';

interface BackdropProps {
  onPress: () => void;
}

/** Takes no focus: keyboards and screen readers use the close button. */
export function Backdrop({ onPress }: BackdropProps): ReactElement {
  const style = [StyleSheet.absoluteFill, { backgroundColor: useColors().backdrop }];
  return <View aria-hidden onStartShouldSetResponder={() => true} onResponderRelease={onPress} style={style} />;
}
