import type * as Picker from 'expo-image-picker';
import sharp from 'sharp';
import type { AppProcess } from '../support/appProcess';
import { codedError } from './codedError';
import type { Disk } from './disk';

type Source = 'camera' | 'gallery';

/** The system's camera and gallery. One that the app opens stays open until the test calls `choose`. */
export class Camera {
  permitted = true;
  private open?: { source: Source; most: number; app: AppProcess; answer: (result: Picker.ImagePickerResult) => void };
  private pending: Picker.ImagePickerResult | null = null;

  constructor(private readonly disk: Disk) {}

  get showing() {
    return this.open?.source;
  }

  /** With no image it cancels. If the app was killed meanwhile, Android holds the result for its next run. */
  async choose(...images: Buffer[]) {
    if (!this.open) throw new Error('Neither the camera nor the gallery is open.');
    const { most, app, answer } = this.open;
    this.open = undefined;
    if (images.length === 0) return answer({ canceled: true, assets: null });
    const assets = await Promise.all(images.slice(0, most).map((image) => this.assetOf(image)));
    if (app.alive) answer({ canceled: false, assets });
    else if (process.env.EXPO_OS === 'android') this.pending = { canceled: false, assets };
  }

  module(app: AppProcess) {
    const show = (source: Source, most: number) =>
      new Promise<Picker.ImagePickerResult>((answer) => (this.open = { source, most, app, answer }));
    const permission = async (): Promise<Picker.PermissionResponse> => ({
      granted: this.permitted,
      status: (this.permitted ? 'granted' : 'denied') as Picker.PermissionStatus,
      canAskAgain: this.permitted,
      expires: 'never',
    });
    return app.bind({
      getCameraPermissionsAsync: permission,
      requestCameraPermissionsAsync: permission,
      launchCameraAsync: async () => {
        if (!this.permitted) throw codedError('ERR_USER_REJECTED_PERMISSIONS', 'User rejected permissions');
        return show('camera', 1);
      },
      launchImageLibraryAsync: (options) =>
        show('gallery', options?.allowsMultipleSelection ? options.selectionLimit || Infinity : 1),
      getPendingResultAsync: async () => {
        const { pending } = this;
        this.pending = null;
        return pending;
      },
    } satisfies Partial<typeof Picker>);
  }

  private async assetOf(image: Buffer): Promise<Picker.ImagePickerAsset> {
    const { width, height } = await sharp(image)
      .metadata()
      .catch(() => ({ width: 0, height: 0 }));
    return { uri: this.disk.addToCache(image, 'jpg'), type: 'image', width, height, fileSize: image.length };
  }
}
