const LOG_EVERY_MS = 3000;

export type Report = (step: string) => void;

/**
 * Shows a job's steps on stderr: one changing line on a terminal, and a line
 * every few seconds in a log.
 */
export async function withProgress<Result>(
  title: string,
  job: (report: Report) => Promise<Result>,
): Promise<Result> {
  const {stderr} = process;
  const startedAt = Date.now();
  let shownAt = 0;
  const show = (step: string) => {
    shownAt = Date.now();
    stderr.write(
      stderr.isTTY ? `\r\x1b[K${title}: ${step}` : `${title}: ${step}\n`,
    );
  };
  show('building');
  try {
    const result = await job(step => {
      if (stderr.isTTY || Date.now() - shownAt >= LOG_EVERY_MS) {
        show(step);
      }
    });
    show(`built in ${((Date.now() - startedAt) / 1000).toFixed(1)} s`);
    return result;
  } finally {
    stderr.write(stderr.isTTY ? '\n' : '');
  }
}
