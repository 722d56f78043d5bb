import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, mergeConfig } from 'vite';
import { createViteConfig } from '../../../dev/preview/viteConfig';

/** Playwright's global setup: builds the preview once per run, and returns the teardown. */
export default async function buildPreview(): Promise<() => Promise<void>> {
  const outDir = await mkdtemp(path.join(tmpdir(), 'tillway-preview-'));
  await build(
    mergeConfig(createViteConfig('production'), { build: { outDir, emptyOutDir: true } }),
  );
  process.env.PREVIEW_BUILD_DIRECTORY = outDir;
  return () => rm(outDir, { recursive: true });
}
