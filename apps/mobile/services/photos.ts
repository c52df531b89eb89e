import { limits } from '@treile/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { Failure } from './errors';
import { holdFile } from './files';
import { toast } from './toast';

export type PhotoSource = 'camera' | 'gallery';

function failAsUnreadable(cause: unknown): never {
  throw new Failure('El archivo no es una imagen válida. Use una foto JPG, PNG o WebP.', { cause });
}

async function cameraAllowed(): Promise<boolean> {
  if ((await ImagePicker.requestCameraPermissionsAsync()).granted) return true;
  toast.info(
    'Treile no tiene permiso para usar la cámara. Elija una foto de la galería o active el permiso en los ajustes del teléfono.',
  );
  return false;
}

/** Temporary addresses of what the user took or chose. With no camera permission the gallery opens instead. */
export async function pickImages(source: PhotoSource, most: number): Promise<string[]> {
  // A browser asks for permission itself, and opens its picker only straight after the tap.
  const useCamera = source === 'camera' && (Platform.OS === 'web' || (await cameraAllowed()));
  const picking = useCamera
    ? ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
    : ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: most > 1,
        selectionLimit: most,
      });
  return (await picking.catch(failAsUnreadable)).assets?.map((asset) => asset.uri) ?? [];
}

async function shrink(uri: string, format: SaveFormat): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Measured once decoded, when the EXIF rotation has been applied.
  const upright = await context.renderAsync();
  const edge = limits.photoLongEdge;
  const fits = Math.max(upright.width, upright.height) <= edge;
  const image = fits
    ? upright
    : await context.resize(upright.width > upright.height ? { width: edge } : { height: edge }).renderAsync();
  const saved = await image.saveAsync({ format, compress: 0.8 });
  for (const native of new Set([context, upright, image])) native.release();
  return saved.uri;
}

/** Stores a picked image upright and at most 1600 px long, and returns its key. PNG keeps a logo's transparency. */
export async function holdImage(uri: string, format: 'jpeg' | 'png' = 'jpeg'): Promise<string> {
  return holdFile(await shrink(uri, format as SaveFormat).catch(failAsUnreadable));
}
