import { build, context, type BuildOptions } from 'esbuild';

import functionsPackage from '../functions/package.json';

const PRODUCTION_ENTRY = { in: 'functions/src/index.ts', out: 'functions/lib/index' };
const DEV_ENTRY = { in: 'dev/functions/index.ts', out: 'dev/functions/lib/index' };

// A deployment passes --production, so that it does not depend on dev/.
const isProductionOnly = process.argv.includes('--production');
const shouldWatch = process.argv.includes('--watch');

const options: BuildOptions = {
  entryPoints: isProductionOnly ? [PRODUCTION_ENTRY] : [PRODUCTION_ENTRY, DEV_ENTRY],
  outdir: '.',
  bundle: true,
  platform: 'node',
  target: 'node20',
  // Cloud Functions installs these from functions/package.json. Every other import is bundled.
  external: Object.keys(functionsPackage.dependencies),
};

async function buildFunctions(): Promise<void> {
  if (shouldWatch) {
    const buildContext = await context(options);
    await buildContext.watch();
    return;
  }
  await build(options);
}

void buildFunctions();
