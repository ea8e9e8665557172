import { focusManager, onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

const windowSizes = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };

export function setWindowSize(size: keyof typeof windowSizes): void {
  const window = { ...windowSizes[size], scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window, screen: window }));
}

export async function setOnline(isOnline: boolean): Promise<void> {
  await act(async () => onlineManager.setOnline(isOnline));
}

/** Leaves the app in the background for `durationMs` by the clock, and returns to it. Timers stay real. */
export async function returnToAppAfter(durationMs: number): Promise<void> {
  act(() => focusManager.setFocused(false));
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + durationMs);
  await act(async () => focusManager.setFocused(true));
}

/** Stops `Date` at `now` until `restoreClock`. React and the write queue keep their real timers. */
export function setClock(now: number | string): void {
  jest.useFakeTimers({
    now: new Date(now),
    doNotFake: [
      'cancelAnimationFrame',
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
}

export function restoreClock(): void {
  jest.spyOn(Date, 'now').mockRestore();
  jest.useRealTimers();
}
