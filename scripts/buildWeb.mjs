// Builds the browser app into dist/web: Expo's export, a service worker that lets it start with no
// connection, and compressed copies for the server to send as they are.
import { spawnSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { minify } from 'terser';
import { generateSW } from 'workbox-build';

const root = fileURLToPath(new URL('..', import.meta.url));
const output = join(root, 'dist', 'web');

const API = /^\/(auth|me|households|invites|items|attachments|users|sync|ops|live|health)([/?]|$)/;
const FILE = /^[^?]*\.\w+(\?|$)/;
const HASHED = /[.-][0-9a-f]{32}[.@]/;
const COMPRESSIBLE = /\.(html|js|css|json|ttf|ico)$/;

const ENCODINGS = {
  gz: (bytes) => promisify(gzip)(bytes, { level: 9 }),
  // The two qualities above this one take many times as long.
  br: (bytes) =>
    promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
};

function exportApp() {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  const { status } = spawnSync(
    process.execPath,
    [expo, 'export', '--platform', 'web', '--output-dir', output],
    {
      cwd: root,
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  if (status !== 0) process.exit(status ?? 1);
}

/**
 * Metro mangles each module with an alphabet of its own. Mangling the bundle again as a whole gives
 * similar code the same names, which makes it about 3% smaller once compressed.
 */
async function mangleScripts() {
  const scriptDirectory = join(output, '_expo', 'static', 'js', 'web');
  const scriptNames = (await readdir(scriptDirectory)).filter((name) => name.endsWith('.js'));
  for (const name of scriptNames) {
    const path = join(scriptDirectory, name);
    const options = { compress: false, format: { ascii_only: true } };
    const { code } = await minify(await readFile(path, 'utf8'), options);
    await writeFile(path, code);
  }
}

async function writeServiceWorker() {
  const { warnings } = await generateSW({
    swDest: join(output, 'sw.js'),
    mode: 'production',
    sourcemap: false,
    inlineWorkboxRuntime: true,
    importScripts: ['/notifications.js'],
    cacheId: 'porchnote',
    globDirectory: output,
    globPatterns: ['index.html', 'manifest.json', 'icons/192.png', '{_expo,assets}/**/*'],
    // By default Workbox leaves out node_modules, a name that Expo keeps in the fonts' paths.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10_000_000,
    // These are taken from the browser's cache, where the page has just put them.
    dontCacheBustURLsMatching: HASHED,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [API, FILE],
    // A new release serves the next load. An open page has all its code, and runs on undisturbed.
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
  });
  // Each means that a file was left out, and the app would not start offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function compress(file) {
  const bytes = await readFile(file);
  for (const [ending, encode] of Object.entries(ENCODINGS)) {
    await writeFile(`${file}.${ending}`, await encode(bytes));
  }
}

exportApp();
await mangleScripts();
await writeServiceWorker();
const names = await readdir(output, { recursive: true });
await Promise.all(
  names.filter((name) => COMPRESSIBLE.test(name)).map((name) => compress(join(output, name))),
);
