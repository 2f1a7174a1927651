import {existsSync} from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

export function findChromium(): string {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const onPath = NAMES.flatMap(name =>
    PATH.split(path.delimiter).map(folder => path.join(folder, name)),
  );
  const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : onPath).find(existsSync);
  if (!found) {
    throw new Error(
      CHROMIUM_PATH
        ? `CHROMIUM_PATH is ${CHROMIUM_PATH}, which does not exist.`
        : 'The browser tests need Chromium. Put it on PATH, or set CHROMIUM_PATH to it or to Chrome.',
    );
  }
  return found;
}
