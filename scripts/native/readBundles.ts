import { existsSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import type { BundleSummary } from './bundleChecks';

type ExportMetadata = {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] } | undefined>;
};

/** Summarises the iOS and Android bundles that `expo export` wrote to `exportDirectory`. */
export function readBundles(exportDirectory: string): BundleSummary[] {
  if (!existsSync(join(exportDirectory, 'metadata.json'))) {
    throw new Error(`${exportDirectory} has no metadata.json. Run "npm run export:native" first.`);
  }
  const readJson = (path: string) => JSON.parse(readFileSync(join(exportDirectory, path), 'utf8'));
  const getByteCount = (path: string) => statSync(join(exportDirectory, path)).size;
  const { fileMetadata }: ExportMetadata = readJson('metadata.json');

  return ['ios', 'android'].map((platform) => {
    const files = fileMetadata[platform];
    if (!files?.bundle.endsWith('.hbc')) {
      throw new Error(`${exportDirectory} has no Hermes bytecode for ${platform}.`);
    }
    const sourceMap: { sources: string[] } = readJson(`${files.bundle}.map`);
    return {
      platform,
      bytecodeByteCount: getByteCount(files.bundle),
      assetByteCount: files.assets.reduce((total, asset) => total + getByteCount(asset.path), 0),
      sourcePaths: sourceMap.sources,
    };
  });
}
