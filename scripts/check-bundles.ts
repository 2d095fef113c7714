// Exports the Android and iOS bundles to dist/, checks their content, and prints their sizes.
import compact from 'lodash/compact';
import countBy from 'lodash/countBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpoCli } from './expo-cli';

const OUTPUT_DIRECTORY = 'dist';
const PRODUCTION_SOURCE_PATTERN = /^\/(index\.ts$|assets\/|src\/(?!.*\.test\.))/;
const PACKAGE_PATTERN = /^(?<directory>.*\/node_modules\/(?<name>(@[^/]+\/)?[^/]+))\/(?<file>.*)/;

interface PlatformExport {
  bundle: string;
  assets: { path: string; ext: string }[];
}

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function formatTotalSize(relativePaths: string[]): string {
  const byteCount = sumBy(
    relativePaths,
    (relativePath) => statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size,
  );
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

/** Finds a package that is bundled from two directories, or from its `.cjs` build beside another. */
function listDuplicatePackages(sources: string[]): string[] {
  const matches = compact(sources.map((source) => PACKAGE_PATTERN.exec(source)?.groups));
  const copies = uniqBy(matches, ({ directory, file }) => `${directory} ${file?.includes('.cjs')}`);
  return Object.entries(countBy(copies, 'name')).flatMap(([name, copyCount]) =>
    copyCount > 1 ? [name] : [],
  );
}

function checkPlatformExport(platform: string, { bundle, assets }: PlatformExport): void {
  const assetPaths = assets.map((asset) => asset.path);
  console.log(
    `${platform}: Hermes bytecode ${formatTotalSize([bundle])}, assets ${formatTotalSize(assetPaths)}`,
  );

  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  // A source without a leading slash is a module that Metro generates.
  const projectSources = sources.filter(
    (source) => source.startsWith('/') && !source.includes('/node_modules/'),
  );
  assert(projectSources.includes('/src/App.tsx'), `${bundle}.map does not list /src/App.tsx`);
  assert.deepEqual(
    {
      nonProductionSources: projectSources.filter((source) => !PRODUCTION_SOURCE_PATTERN.test(source)),
      duplicatePackages: listDuplicatePackages(sources),
      fontCount: assets.filter(({ ext }) => ext === 'ttf').length,
    },
    { nonProductionSources: [], duplicatePackages: [], fontCount: 1 },
  );
}

runExpoCli([
  'export',
  '--platform',
  'android',
  '--platform',
  'ios',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
]);
const { fileMetadata } = readOutputJson<{ fileMetadata: Record<'android' | 'ios', PlatformExport> }>(
  'metadata.json',
);
checkPlatformExport('Android', fileMetadata.android);
checkPlatformExport('iOS', fileMetadata.ios);
