import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { serialize } from 'node:v8';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../../..');
const CACHE_DIRECTORY = path.join(REPOSITORY_ROOT, 'node_modules/.cache/coach-engine');
const SOURCE_DIRECTORIES = ['packages/catalog/src', 'packages/engine/src'];
/** These directories have no effect on training. */
const IGNORED_SOURCE_PATTERN = /^(dialogue|scoring)\b/;

async function hashSources(): Promise<string> {
  const hash = createHash('sha256').update(
    await readFile(path.join(REPOSITORY_ROOT, 'packages/engine/package.json')),
  );
  for (const directory of SOURCE_DIRECTORIES.map((name) => path.join(REPOSITORY_ROOT, name))) {
    const fileNames = (await readdir(directory, { recursive: true })).filter(
      (name) => name.endsWith('.ts') && !IGNORED_SOURCE_PATTERN.test(name),
    );
    for (const source of await Promise.all(
      fileNames.sort().map((name) => readFile(path.join(directory, name))),
    ))
      hash.update(source);
  }
  return hash.digest('hex');
}

/** Returns the path of the engine file for the current sources, and trains it if the cache has none. */
export async function prepareEngineFile(): Promise<string> {
  const fileName = `${await hashSources()}.bin`;
  const filePath = path.join(CACHE_DIRECTORY, fileName);
  if (existsSync(filePath)) return filePath;

  if (process.stderr.isTTY)
    process.stderr.write('Training the engine; the result is cached until its sources change.\n');
  // Imported on demand, because loading the samples takes longer than reading the cache.
  const { personas } = await import('@coach/catalog/personas');
  const { trainEngine } = await import('@coach/engine/training/trainEngine');
  // The rename is atomic, so a concurrent process never reads a partial file.
  const temporaryPath = `${filePath}.${process.pid}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, serialize(trainEngine(personas)));
  await rename(temporaryPath, filePath);
  for (const name of await readdir(CACHE_DIRECTORY)) {
    if (name.endsWith('.bin') && name !== fileName)
      await rm(path.join(CACHE_DIRECTORY, name), { force: true });
  }
  return filePath;
}
