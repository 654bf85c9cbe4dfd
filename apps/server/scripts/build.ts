import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { prepareEngineFile } from '../src/engineCache.ts';
import { ENGINE_FILE_NAME } from '../src/engineFile.ts';

const outputDirectory = path.resolve(process.argv[2] ?? path.join(import.meta.dirname, '../dist'));
// Training comes first, so that its failure cannot leave a new bundle beside an old engine file.
const engineFilePath = await prepareEngineFile();

const { metafile } = await build({
  absWorkingDir: path.resolve(import.meta.dirname, '../../..'),
  entryPoints: ['main', 'engineThread', 'grantPro'].map((name) => `apps/server/src/${name}.ts`),
  outdir: outputDirectory,
  entryNames: '[name]',
  bundle: true,
  // V8 keeps the source in memory. Names stay, for stack traces and profiles.
  minifyWhitespace: true,
  lineLimit: 500,
  legalComments: 'external',

  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  metafile: true,
  // Bundled CommonJS dependencies load Node's built-in modules with `require`.
  banner: {
    js: "import { createRequire as createBundleRequire } from 'node:module'; const require = createBundleRequire(import.meta.url);",
  },
  logLevel: 'info',
});

const devModulePaths = Object.keys(metafile.inputs).filter((inputPath) => inputPath.startsWith('dev/'));
if (devModulePaths.length > 0) {
  throw new Error(`The server bundle contains modules from dev/: ${devModulePaths.join(', ')}`);
}

await copyFile(engineFilePath, path.join(outputDirectory, ENGINE_FILE_NAME));
