import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useColors } from '@/hooks/appearance';
import { useImageSource } from '@/hooks/files';
import { useConnection } from '@/stores/connection';

interface FileImageProps {
  fileKey: string;
  label: string;
  /** The original rather than the report-size copy. */
  full?: boolean;
  fit?: ImageContentFit;
  style: StyleProp<ViewStyle>;
}

export function FileImage({ fileKey, label, full = false, fit = 'cover', style }: FileImageProps): ReactElement {
  const online = useConnection((state) => state.online);
  // Once it shows, the image no longer follows the connection. Until then, a change of signal tries again.
  const [shownWhile, setShownWhile] = useState<boolean>();
  const source = useImageSource(fileKey, !full, shownWhile ?? online);
  const { soft } = useColors().tones.neutral;
  const waiting = shownWhile === undefined;
  return (
    <View style={[styles.frame, waiting && { backgroundColor: soft }, style]}>
      {waiting && <Icon name={online ? 'gallery' : 'offline'} />}
      {source && (
        <Image
          source={source}
          accessible
          accessibilityLabel={label}
          contentFit={fit}
          onLoad={() => setShownWhile((before) => before ?? online)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
