import { toIsoDate } from '@/formatting/dates';

import { fakeTimers } from '../jest.config';

export const START_TIME = new Date(fakeTimers.now);
export const TODAY = toIsoDate(START_TIME);

/** Sets `Date` to START_TIME, from where it advances. Timers stay real. */
export function resetClock(): void {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: [
      'cancelAnimationFrame',
      'cancelIdleCallback',
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'requestIdleCallback',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
}
