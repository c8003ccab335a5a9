import { sqlState } from './db/database';

export interface Fault {
  type: string;
  code?: string;
  frames?: string[];
}

/** What is safe to log of an error. Its message is not: it may quote a query's values or an address. */
export function faultOf(error: unknown): Fault {
  if (!(error instanceof Error)) return { type: typeof error };
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    code: sqlState(error) ?? (error as NodeJS.ErrnoException).code,
    frames: lines.map((line) => line.trim()).filter((line) => line.startsWith('at ')),
  };
}
