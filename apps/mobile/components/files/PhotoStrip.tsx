import { limits, TOO_MANY_PHOTOS } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/Layout';
import { useColors } from '@/hooks/appearance';
import { Failure } from '@/services/errors';
import { holdImage, pickImages, type PhotoPlace, type PhotoSource } from '@/services/photos';
import { toast } from '@/services/toast';
import { FileImage } from './FileImage';
import { PhotoViewer } from './PhotoViewer';

interface PhotoStripProps {
  photoKeys: string[];
  large?: boolean;
  place?: PhotoPlace;
  /** Without it the photos can only be viewed. It gets a change to apply to the keys as they then stand. */
  onChange?: (change: (photoKeys: string[]) => string[]) => unknown;
}

export function PhotoStrip({ photoKeys, large, place, onChange }: PhotoStripProps): ReactElement | null {
  const [viewed, setViewed] = useState<number>();
  const [storing, setStoring] = useState(false);
  const tile = [styles.tile, { backgroundColor: useColors().tones.info.soft }];
  if (!onChange && photoKeys.length === 0) return null;

  const add = async (source: PhotoSource): Promise<void> => {
    const room = limits.photosPerRecord - photoKeys.length;
    if (room <= 0) throw new Failure(TOO_MANY_PHOTOS);
    const picked = await pickImages(source, room, place);
    setStoring(true);
    // One by one, so that a bad file or a kill costs none of the photos before it.
    for (const uri of picked.slice(0, room)) {
      await holdImage(uri)
        .then((photoKey) => onChange?.((keys) => [...keys, photoKey]))
        .catch(toast.failure);
    }
    setStoring(false);
    if (picked.length > room) throw new Failure(TOO_MANY_PHOTOS);
  };

  return (
    <Row wrap>
      {photoKeys.map((photoKey, index) => (
        <Touchable key={photoKey} aria-label={`Ver foto ${index + 1}`} onPress={() => setViewed(index)}>
          <FileImage fileKey={photoKey} label={`Foto ${index + 1}`} style={[styles.tile, large && styles.large]} />
        </Touchable>
      ))}
      {storing && <ActivityIndicator aria-label="Guardando la foto" style={styles.tile} />}
      {onChange && (
        <IconButton
          icon="camera"
          tone="info"
          label="Tomar foto"
          onPress={() => void add('camera').catch(toast.failure)}
          style={tile}
        />
      )}
      {onChange && (
        <IconButton
          icon="gallery"
          tone="info"
          label="Elegir de la galería"
          onPress={() => void add('gallery').catch(toast.failure)}
          style={tile}
        />
      )}
      {onChange && photoKeys.length > 0 && (
        <AppText variant="small" muted>{`${photoKeys.length} de ${limits.photosPerRecord}`}</AppText>
      )}
      {viewed !== undefined && (
        <PhotoViewer
          photoKeys={photoKeys}
          first={viewed}
          onRemove={onChange && ((removed) => onChange((keys) => keys.filter((key) => key !== removed)))}
          onClose={() => setViewed(undefined)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { width: 56, height: 56, borderRadius: RADIUS },
  large: { width: 160, height: 120 },
});
