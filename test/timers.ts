import { timeoutManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

type StartTimer = (callback: (...args: unknown[]) => void, delayMs?: number, ...args: unknown[]) => unknown;

const queryTimers: ReturnType<typeof setTimeout>[] = [];

function wrapCallbacksInAct(startTimer: StartTimer): StartTimer {
  return (callback, delayMs, ...args) => startTimer(() => act(() => void callback(...args)), delayMs);
}

export function installTimers(): void {
  // Navigators, TanStack Query and countdowns set state from timers, which a test has no way to wrap in `act`.
  Object.assign(globalThis, {
    setTimeout: wrapCallbacksInAct(setTimeout),
    setInterval: wrapCallbacksInAct(setInterval),
  });

  timeoutManager.setTimeoutProvider({
    setTimeout(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      queryTimers.push(timer);
      return timer;
    },
    clearTimeout: (timer) => clearTimeout(timer),
    setInterval: (callback, delayMs) => setInterval(callback, delayMs),
    clearInterval: (timer) => clearInterval(timer),
  });
}

/**
 * Cancels garbage collection and the offline cache's throttled write. A session lives as long as the app and never
 * cancels them, so they would write into the next test's storage and keep Jest's worker from exiting.
 */
export function clearQueryTimers(): void {
  for (const timer of queryTimers.splice(0)) clearTimeout(timer);
}
