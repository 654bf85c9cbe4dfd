import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { runEntryPoint, StartupError } from '@coach/server/startupError';
import { z } from 'zod';
import { REPOSITORY_ROOT, runExpo } from '../expoCli.ts';
import { type BundleTarget, findForbiddenSources } from './forbiddenSources.ts';

const sourceMapSchema = z.object({ sources: z.array(z.string()).min(1) });

async function checkBundles(target: BundleTarget, outputDirectory: string): Promise<void> {
  const fileNames = await readdir(path.join(REPOSITORY_ROOT, outputDirectory));
  const sourceMapPaths = fileNames
    .filter((name) => name.endsWith('.map'))
    .map((name) => path.join(outputDirectory, name));
  if (sourceMapPaths.length === 0) throw new StartupError(`${outputDirectory} contains no source map`);

  for (const sourceMapPath of sourceMapPaths) {
    const { sources } = sourceMapSchema.parse(
      JSON.parse(await readFile(path.join(REPOSITORY_ROOT, sourceMapPath), 'utf8')),
    );
    const forbiddenSources = findForbiddenSources(target, sources);
    if (forbiddenSources.length > 0)
      throw new StartupError(`${sourceMapPath} lists forbidden modules:\n${forbiddenSources.join('\n')}`);
    process.stdout.write(`${sourceMapPath}: ${sources.length} modules, none forbidden\n`);
  }
}

await runEntryPoint(async () => {
  // Metro's cache does not depend on the inlined EXPO_PUBLIC_API_URL, so --clear prevents a stale address.
  await runExpo('apps/mobile', [
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--clear',
  ]);
  await checkBundles('server', 'apps/server/dist');
  await checkBundles('phone', 'apps/mobile/dist/_expo/static/js/ios');
  await checkBundles('phone', 'apps/mobile/dist/_expo/static/js/android');
});
