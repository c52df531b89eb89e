import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { confirm } from '@/services/confirm';
import { ZoomableImage } from './ZoomableImage';

interface PhotoViewerProps {
  photoKeys: string[];
  first: number;
  onRemove?: (photoKey: string) => unknown;
  onClose: () => void;
}

export function PhotoViewer({ photoKeys, first, onRemove, onClose }: PhotoViewerProps): ReactElement {
  const [index, setIndex] = useState(first);
  const photoKey = photoKeys[index] ?? '';
  const title = `Foto ${index + 1} de ${photoKeys.length}`;
  const step = (by: number): void => setIndex((index + by + photoKeys.length) % photoKeys.length);
  const remove = async (): Promise<void> => {
    if (
      !(await confirm({
        title: '¿Quitar esta foto?',
        message: 'Dejará de formar parte del registro.',
        accept: 'Quitar',
        destructive: true,
      }))
    )
      return;
    onClose();
    await onRemove?.(photoKey);
  };
  const footer = (onRemove || photoKeys.length > 1) && (
    <>
      {onRemove && <Button label="Quitar foto" icon="delete" kind="plain" destructive onPress={remove} />}
      <View style={styles.fill} />
      {photoKeys.length > 1 && <IconButton icon="previous" label="Foto anterior" onPress={() => step(-1)} />}
      {photoKeys.length > 1 && <IconButton icon="next" label="Foto siguiente" onPress={() => step(1)} />}
    </>
  );
  return (
    <Dialog title={title} size="full" onClose={onClose} footer={footer}>
      <ZoomableImage key={photoKey} fileKey={photoKey} label={title} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
