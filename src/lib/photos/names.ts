// What photo files are called. A name says whose file it is, so tidying up needs no index.
import type { Attachment } from '@porchnote/core/model';

export interface PhotoRef {
  file: string;
  /** Where the server has it. A photo that is still unsent has no path. */
  path?: string;
  /** A file that does as well, if the device already has it. */
  orFile?: string;
}

/** A photo that was picked on this device, and is resized and stored. */
export interface PickedPhoto {
  id: string;
  file: string;
  /** For showing it until the app closes. A draft's photos have none: use `usePhotoUri`. */
  uri?: string;
}

const OWN = 'own';
const PORTRAIT = 'portrait';

const lastPart = (path: string): string => path.slice(path.lastIndexOf('/') + 1).replace(/\W/g, '');

export const ownFile = (id: string, pickedAt: number): string => `${OWN}.${pickedAt}.${id}`;

/** By storage path, which a photo's copies on other parts of a series share. */
export function fullRef({ id, householdId, storagePath }: Attachment): PhotoRef {
  return { file: `${householdId}.${lastPart(storagePath)}`, path: `/attachments/${id}` };
}

export function thumbRef(photo: Attachment): PhotoRef {
  const { file, path } = fullRef(photo);
  return { file: `${file}.thumb`, path: `${path}?size=thumb`, orFile: file };
}

export function portraitRef(photoUrl: string): PhotoRef {
  return { file: `${PORTRAIT}.${lastPart(photoUrl)}`, path: photoUrl };
}

type FileKind =
  | { kind: 'own'; pickedAt: number }
  | { kind: 'portrait' }
  | { kind: 'attachment'; householdId: string; fullFile: string };

export function kindOf(file: string): FileKind {
  const [first = '', second] = file.split('.');
  if (first === OWN) return { kind: OWN, pickedAt: Number(second) };
  if (first === PORTRAIT) return { kind: PORTRAIT };
  return { kind: 'attachment', householdId: first, fullFile: `${first}.${second}` };
}
