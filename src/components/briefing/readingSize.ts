import { createContext, useContext } from 'react';

type Size = 'reading' | 'body';

/** A briefing is set in large type, except where it shares the event's page with the notes. */
export const ReadingSize = createContext<Size>('reading');

export function useReadingSize(): Size {
  return useContext(ReadingSize);
}
