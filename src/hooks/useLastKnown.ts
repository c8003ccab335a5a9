import { useState } from 'react';

/** Holds on to a row that vanishes under an open form, so that what was typed stays on screen. */
export function useLastKnown<V extends object>(value: V | null | undefined): V | undefined {
  const [last, setLast] = useState(value ?? undefined);
  if (value && value !== last) setLast(value);
  return value ?? last;
}
