import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button, presses it, and lets the promises that it starts settle. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  // Does not await the handler's own promise, which may stay pending.
  await act(async () => void fireEvent.press(button));
}
