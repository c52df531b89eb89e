import { makePhoto } from '../../../test/support/photos';

/** A photo for tests where its weight plays no part. */
export const smallJpeg = (seed: number) => makePhoto(seed, { width: 320, height: 240 });
