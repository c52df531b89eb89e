import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { ImageResult, SaveOptions } from 'expo-image-manipulator';
import sharp from 'sharp';
import type { AppProcess } from '../support/appProcess';
import { codedError } from './codedError';
import type { Disk } from './disk';

type Size = { width?: number; height?: number };

/** A native object, which cannot be used once released. */
function sharedObject() {
  let released = false;
  return {
    release: () => void (released = true),
    check() {
      if (released) throw codedError('ERR_USING_RELEASED_SHARED_OBJECT', 'The shared object was already released');
    },
  };
}

/** Works on real pixels. As on both platforms, the EXIF rotation is applied on loading and no metadata is saved. */
export function manipulatorModule(app: AppProcess, disk: Disk) {
  async function render(uri: string, size?: Size) {
    const upright = sharp(readFileSync(fileURLToPath(uri))).autoOrient();
    const { data, info } = await (size ? upright.resize(size) : upright).raw().toBuffer({ resolveWithObject: true });
    const { width, height, channels } = info;
    const { release, check } = sharedObject();
    async function saveAsync({ format, compress = 1 }: SaveOptions = {}): Promise<ImageResult> {
      check();
      const bytes = await sharp(data, { raw: { width, height, channels } })
        .toFormat(format ?? 'jpeg', { quality: Math.round(compress * 100) })
        .toBuffer();
      return { uri: disk.addToCache(bytes, format ?? 'jpeg'), width, height };
    }
    return { width, height, release, ...app.bind({ saveAsync }) };
  }

  function manipulate(uri: string) {
    const { release, check } = sharedObject();
    let size: Size | undefined;
    return {
      release,
      resize(wanted: Size) {
        size = wanted;
        return this;
      },
      ...app.bind({
        async renderAsync() {
          check();
          return render(uri, size).catch(() => {
            throw codedError('ERR_IMAGE_LOADING_FAILED', `Could not load the image: ${uri}`);
          });
        },
      }),
    };
  }

  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' } };
}
