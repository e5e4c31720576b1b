import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

// Fails if a production bundle from `expo export --source-maps` contains a file from dev/.

const EXPORT_DIRECTORY = 'dist';
const PRODUCTION_ENTRY = '/index.ts';

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(['android', 'ios']), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
  // If Metro changed its path format, the search for dev/ would pass without checking anything.
  if (!sources.includes(PRODUCTION_ENTRY)) {
    throw new Error(`The ${platform} source map does not list ${PRODUCTION_ENTRY}`);
  }

  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains files from dev/: ${devSources.join(', ')}`);
  }

  const sizeMb = statSync(bundlePath).size / 1_000_000;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB, ${sources.length} modules, none from dev/`);
}

const metadata = metadataSchema.parse(readJson(path.join(EXPORT_DIRECTORY, 'metadata.json')));
for (const [platform, { bundle }] of Object.entries(metadata.fileMetadata)) {
  checkBundle(platform, path.join(EXPORT_DIRECTORY, bundle));
}
