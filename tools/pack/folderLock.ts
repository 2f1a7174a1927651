import {randomUUID} from 'node:crypto';
import {readdir, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';

// Lock libraries tell a dead holder by a heartbeat, which a build is too busy
// to keep up. A claim here names its process instead.
const CLAIM = /^claim-(\d+)-/;
const RETRY_MS = 200;
const QUIET_ATTEMPTS = 15;

export function isLiveClaim(fileName: string): boolean {
  const pid = Number(CLAIM.exec(fileName)?.[1]);
  try {
    // Signal 0 only asks whether the process exists.
    return pid > 0 && process.kill(pid, 0);
  } catch {
    return false;
  }
}

/** Runs `work` while no other caller, in any process, holds the folder. */
export async function withFolderLock<Result>(
  folder: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const mine = `claim-${process.pid}-${randomUUID()}`;
  for (let attempt = 1; ; attempt++) {
    // Each claims before it looks, so two can never both find themselves alone.
    await writeFile(path.join(folder, mine), '');
    try {
      const rival = (await readdir(folder)).find(
        name => name !== mine && isLiveClaim(name),
      );
      if (!rival) {
        return await work();
      }
      if (attempt === QUIET_ATTEMPTS) {
        process.stderr.write(
          `Waiting for another build, which holds ${path.join(folder, rival)}\n`,
        );
      }
    } finally {
      await rm(path.join(folder, mine), {force: true});
    }
    await sleep(RETRY_MS * Math.random());
  }
}
