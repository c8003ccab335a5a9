// Compiles the server to dist/server, or to the directory given. Its libraries are loaded from the
// root's node_modules, except core, which is TypeScript source, and ws, which is bundled so that
// React Native's older version is never resolved in its place.
import { cp, readFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';

const OUT = process.argv[2] ?? '../dist/server';
const BUNDLED = ['@porchnote/core', 'ws'];
const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await rm(OUT, { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts'],
  outfile: `${OUT}/main.mjs`,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies).filter((name) => !BUNDLED.includes(name)),
  // ws is CommonJS, and asks for Node's own modules with `require`.
  banner: {
    js: "import { createRequire } from 'node:module'; const require = createRequire(import.meta.url);",
  },
});
await cp('src/db/migrations', `${OUT}/migrations`, { recursive: true });
