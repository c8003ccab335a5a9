import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

const SCRIPT_DIRECTORY = 'dist/web/_expo/static/js/web';

export function getGzippedScriptKb(): number {
  return readdirSync(SCRIPT_DIRECTORY)
    .filter((name) => name.endsWith('.js.gz'))
    .reduce((sum, name) => sum + statSync(join(SCRIPT_DIRECTORY, name)).size / 1000, 0);
}
