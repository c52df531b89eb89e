import sharp from 'sharp';
import { expect, test } from 'vitest';
import { answerAudit, createAnsweredAudit, signAudit, waitForSeal } from '../../../test/support/records';
import { useServer } from './useServer';

const server = useServer();

/** Where a camera stores the scene's top left corner under each EXIF orientation, from 1 to 8. */
const STORED_CORNERS = [
  'northwest',
  'northeast',
  'southeast',
  'southwest',
  'northwest',
  'southwest',
  'southeast',
  'northeast',
];

/** A landscape scene with a black square at its top left. Each has its own width, so that none is embedded twice. */
function photoTakenAs(gravity: string, index: number) {
  const [width, height] = index < 4 ? [200 + index, 100] : [100, 200 + index];
  const square = { create: { width: 40, height: 40, channels: 3, background: '#000' } } as const;
  return sharp({ create: { width, height, channels: 3, background: '#fff' } })
    .composite([{ input: square, gravity }])
    .withMetadata({ orientation: index + 1 })
    .jpeg()
    .toBuffer();
}

test('photos in all 8 EXIF orientations are upright in the PDF', async () => {
  const { admin } = server;
  const photoKeys = await Promise.all(
    STORED_CORNERS.map(async (corner, index) => admin.upload(await photoTakenAs(corner, index))),
  );
  const audit = await answerAudit(admin, await createAnsweredAudit(admin), [{ itemId: 'item-1', photoKeys }]);
  const pdf = await admin.download((await waitForSeal(admin, await signAudit(admin, audit))).pdfKey);

  const jpegs = pdf.toString('latin1').match(/\xff\xd8\xff[^]*?\xff\xd9(?=\s*endstream)/g) ?? [];
  const images = await Promise.all(
    jpegs.map((jpeg) => sharp(Buffer.from(jpeg, 'latin1')).greyscale().raw().toBuffer({ resolveWithObject: true })),
  );
  const upright = images.filter(({ data, info }) => info.height === 100 && data[info.width * 20 + 20]! < 30);
  expect(upright.map(({ info }) => info.width).sort()).toEqual([200, 201, 202, 203, 204, 205, 206, 207]);
});
