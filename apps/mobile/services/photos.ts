import { limits } from '@treile/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { useSession } from '@/stores/session';
import { drafts } from './drafts';
import { Failure } from './errors';
import { holdFile } from './files';
import { recordDismissal } from './presentation';
import { toast } from './toast';

export type PhotoSource = 'camera' | 'gallery';

/** Where a photo belongs: an audit's answer, or a field of a form's draft. */
export type PhotoPlace = { auditId: string; itemId: string } | { draft: string; field: string };

interface OpenPick {
  place: PhotoPlace;
  screen: string;
}

const OPEN_PICK_DRAFT = 'open-pick';

function failAsUnreadable(cause: unknown): never {
  throw new Failure('El archivo no es una imagen válida. Use una foto JPG, PNG o WebP.', { cause });
}

const NO_CAMERA =
  'Treile no tiene permiso para usar la cámara. Elija una foto de la galería o active el permiso en los ajustes del teléfono.';

/** Temporary addresses of what the user took or chose. With no camera permission the gallery opens instead. */
export async function pickImages(source: PhotoSource, most: number, place?: PhotoPlace): Promise<string[]> {
  if (Platform.OS === 'android')
    await drafts.write(OPEN_PICK_DRAFT, place && { place, screen: useSession.getState().returnTo });
  // A browser asks for permission itself, and opens its picker only straight after the tap.
  const denied =
    source === 'camera' && Platform.OS !== 'web' && !(await ImagePicker.requestCameraPermissionsAsync()).granted;
  if (denied) toast.info(NO_CAMERA);
  const picking =
    source === 'camera' && !denied
      ? ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
      : ImagePicker.launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: most > 1,
          selectionLimit: most,
        });
  const { assets } = await picking.catch(failAsUnreadable);
  recordDismissal('picker');
  // The gallery covered the message as it opened.
  if (denied) toast.info(NO_CAMERA);
  return assets?.map((asset) => asset.uri) ?? [];
}

/** What the picker returned after Android had closed the app behind it, if that happened. */
export async function takeInterruptedPick(): Promise<(OpenPick & { uris: string[] }) | undefined> {
  const pick = Platform.OS === 'android' ? await drafts.read<OpenPick>(OPEN_PICK_DRAFT) : null;
  const result = pick && (await ImagePicker.getPendingResultAsync());
  const assets = result && 'assets' in result ? result.assets : null;
  return pick && assets ? { ...pick, uris: assets.map(({ uri }) => uri) } : undefined;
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
