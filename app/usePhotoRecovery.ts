import { useEffect } from 'react';

import { showFailure, useOptionalSession } from '../src/hooks';
import { startPhotos } from '../src/lib/photos/photos';
import { rootNavigation } from './routes';

/**
 * Android may destroy the app while the camera is open. Once navigation is `ready`, this adds the
 * pending photo to the note draft that requested it, and reopens that item.
 */
export function usePhotoRecovery(ready: boolean): void {
  const session = useOptionalSession();
  useEffect(() => {
    if (!session || !ready) return;
    session
      .extension(startPhotos)
      .recoverPendingPhotos()
      .then((link) => link && rootNavigation.navigate('Item', link))
      .catch(showFailure);
  }, [session, ready]);
}
