import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {hermesc, reactNative} from './commands';

export type PhonePlatform = 'ios' | 'android';

/** Bundles as a release build does, and lists the files in the source map. */
export async function bundle(
  entry: string,
  platform: PhonePlatform,
  output: string,
): Promise<string[]> {
  await reactNative(
    'bundle',
    `--entry-file=${entry}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${output}`,
    `--sourcemap-output=${output}.map`,
  );
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(`${output}.map`, 'utf8'),
  );
  // The rest name Metro's own start-up code, which has no file.
  return sources
    .filter(source => path.isAbsolute(source))
    .map(source => path.relative('.', source).replaceAll(path.sep, '/'));
}

/** Compiles a bundle, and gives its bytecode's size in megabytes. */
export async function compile(script: string): Promise<number> {
  await hermesc('-emit-binary', '-O', '-w', '-out', `${script}.hbc`, script);
  return statSync(`${script}.hbc`).size / 1e6;
}
