// CI runs this check on the real bundles. Here it is shown to notice what it is meant to.
import { spawnSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build } from 'esbuild';
import { expect, onTestFinished, test } from 'vitest';

test('the bundle check finds a stand-in, a test login and demo data, even minified', async () => {
  const outdir = await mkdtemp(join(tmpdir(), 'porchnote-bundles-'));
  onTestFinished(() => rm(outdir, { recursive: true }));
  const entryPoints = {
    'web/index': 'test/standIns/memoryServer.ts',
    'phone/index': 'dev/demo/family.ts',
    'server/main': 'dev/demo/week.ts',
  };
  await build({ entryPoints, outdir, minify: true });

  const { status, stdout } = spawnSync(process.execPath, ['scripts/checkBundles.mjs', outdir], {
    encoding: 'utf8',
  });
  expect(status).toBe(1);
  for (const finding of [
    /web.*"MemoryServer"/,
    /phone.*"porchnote-demo"/,
    /server.*" from dev.demo.week/,
  ]) {
    expect(stdout).toMatch(finding);
  }
});
