import { LIMITS } from '@porchnote/core/limits';
import sharp, { type Sharp } from 'sharp';
import type { PhotoSize } from '../adapters/photoFiles';
import { Failure } from './failure';

const THUMB_EDGE = 400;
const QUALITY = 80;
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

export interface CleanJpeg extends Record<PhotoSize, Buffer> {
  width: number;
  height: number;
}

function damaged(): never {
  throw new Failure(422, 'damaged_photo', 'This JPEG is damaged or cut off.');
}

function within(image: Sharp, edge: number): Sharp {
  return image
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: QUALITY });
}

/** Encodes the picture afresh: upright, no larger than `edge`, and without its location or any other tag. */
export async function cleanJpeg(
  bytes: Buffer,
  edge: number = LIMITS.photoEdge,
): Promise<CleanJpeg> {
  // Checked here, so that no other format's decoder ever sees an upload.
  if (!bytes.subarray(0, JPEG_START.length).equals(JPEG_START)) {
    throw new Failure(415, 'not_jpeg', 'A photo must be a JPEG.');
  }
  const header = await sharp(bytes, { limitInputPixels: false }).metadata().catch(damaged);
  if (header.width * header.height > LIMITS.photoPixels) {
    throw new Failure(
      413,
      'too_large',
      `A photo can have up to ${LIMITS.photoPixels / 1e6} million pixels.`,
    );
  }
  const upright = sharp(bytes, { failOn: 'truncated', autoOrient: true });
  const { data, info } = await within(upright, edge)
    .toBuffer({ resolveWithObject: true })
    .catch(damaged);
  const thumb = await within(sharp(data), THUMB_EDGE).toBuffer();
  return { full: data, thumb, width: info.width, height: info.height };
}
