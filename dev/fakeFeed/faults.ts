/** Each way in which the fake feed can misbehave, and its label on the panel. */
export const FAULTS = {
  none: 'Healthy',
  error: 'Error 503',
  hang: 'Hangs',
  broken: 'Broken JSON',
  login: 'Login page',
  empty: 'Empty list',
} as const;

export type Fault = keyof typeof FAULTS;
