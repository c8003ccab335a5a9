export type PhotoSource = 'camera' | 'library';

/** A picture as it was picked, in any format and size. */
export interface Original {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoPicker {
  hasCamera(): boolean;
  /** Empty when the person cancels. A browser may give more than `most`. */
  pick(source: PhotoSource, most: number): Promise<Original[] | 'denied'>;
  /** Returns, once, the result of a `pick` during which Android destroyed the app. */
  takePendingResult(): Promise<Original[]>;
  /** An upright JPEG within the size limit, without tags. Rejects if it isn't a picture. */
  toJpeg(original: Original): Promise<ArrayBuffer>;
}

/** One person's JPEG files on this device. */
export interface PhotoFiles {
  names(): Promise<string[]>;
  write(name: string, jpeg: ArrayBuffer): Promise<void>;
  read(name: string): Promise<ArrayBuffer | null>;
  /** An address that an Image can show, or null if there is no such file. */
  uri(name: string): Promise<string | null>;
  remove(names: readonly string[]): Promise<void>;
  /** Lets the person keep a copy outside the app. */
  saveCopy(name: string): Promise<void>;
}
