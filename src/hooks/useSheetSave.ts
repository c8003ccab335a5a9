import { useRef, useState } from 'react';

import { errorMessage } from '../lib/errors';

/** Saves a sheet's form once however often it is tapped. A failure leaves it open, and says why. */
export function useSheetSave(
  onSaved: () => void,
): [save: (write: () => Promise<void>) => Promise<void>, failure: string | undefined] {
  const busy = useRef(false);
  const [failure, setFailure] = useState<string>();
  const save = async (write: () => Promise<void>): Promise<void> => {
    if (busy.current) return;
    busy.current = true;
    try {
      await write();
      onSaved();
    } catch (error) {
      busy.current = false;
      setFailure(errorMessage(error));
    }
  };
  return [save, failure];
}
