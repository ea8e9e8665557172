import { act, fireEvent, screen, within } from '@testing-library/react-native';

type Scope = Pick<typeof screen, 'findByRole'>;

/** Waits for the control, presses it, and lets the promises that it starts settle. */
export async function pressControl(
  role: 'button' | 'radio' | 'checkbox' | 'tab',
  name: string | RegExp,
  scope: Scope = screen,
): Promise<void> {
  const control = await scope.findByRole(role, { name });
  // Does not await the handler's own promise, which may stay pending.
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Presses a button of the confirmation dialog, whose name the screen behind it may have too. */
export async function pressDialogButton(name: string | RegExp): Promise<void> {
  await pressControl('button', name, within(await screen.findByTestId('confirm-dialog')));
}
