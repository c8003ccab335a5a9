import { LIMITS } from '@porchnote/core/limits';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { Original, PhotoPicker } from '../../ports/photos';

const QUALITY = 0.8;
const EDGE = LIMITS.photoEdge;

/** Says whether there was anything to shrink. */
function shrink(
  context: ImageManipulatorContext,
  { width, height }: Omit<Original, 'uri'>,
): boolean {
  if (Math.max(width, height) <= EDGE) return false;
  context.resize(width > height ? { width: EDGE } : { height: EDGE });
  return true;
}

async function bytesAt(uri: string): Promise<ArrayBuffer> {
  return (Platform.OS === 'web' ? await fetch(uri) : new File(uri)).arrayBuffer();
}

/** The picker's and the resizer's working copies would otherwise outlive a sign-out. */
function discard(uri: string): void {
  if (Platform.OS === 'web') URL.revokeObjectURL(uri);
  else if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}

export const photoPicker: PhotoPicker = {
  // A computer's browser answers a request for the camera with its file dialog.
  hasCamera: () => Platform.OS !== 'web' || window.matchMedia('(pointer: coarse)').matches,

  async pick(source, most) {
    if (source === 'camera') {
      if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
      return (await launchCameraAsync()).assets ?? [];
    }
    // The system's own picker needs no permission: the app gets only what was picked.
    const options = { allowsMultipleSelection: most > 1, selectionLimit: most };
    return (await launchImageLibraryAsync({ ...options, orderedSelection: true })).assets ?? [];
  },

  async takePendingResult() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? (result.assets ?? []) : [];
  },

  async toJpeg({ uri, width, height }) {
    const context = ImageManipulator.manipulate(uri);
    try {
      // What is see-through would turn black in a JPEG.
      if (Platform.OS === 'web') context.extent({ width, height, backgroundColor: 'white' });
      shrink(context, { width, height });
      let image = await context.renderAsync();
      // A phone's picker may report no size, or the size before turning the picture upright.
      if (shrink(context, image)) {
        image.release();
        image = await context.renderAsync();
      }
      const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
      image.release();
      return await bytesAt(saved.uri).finally(() => discard(saved.uri));
    } finally {
      context.release();
      discard(uri);
    }
  },
};
