import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits until the control is enabled, and presses it. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);

export const openTab = (name: string) => pressControl('tab', name);

/** Waits for the form's asynchronous validation too, which sets its dirty state. */
export async function typeText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
