import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Resolves with the output. A failure's message holds the error output. */
async function run(program: string, args: string[]): Promise<string> {
  const {stdout} = await promisify(execFile)(program, args, {
    maxBuffer: Infinity,
  });
  return stdout;
}

export function reactNative(...args: string[]): Promise<string> {
  return run(process.execPath, ['node_modules/react-native/cli.js', ...args]);
}

/** The compiler that React Native depends on, and that Gradle runs. */
export function hermesc(...args: string[]): Promise<string> {
  return run(
    path.resolve(
      `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`,
    ),
    args,
  );
}
