import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses each button once it has appeared. A sheet's button wins over the screen's. */
export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    const buttons = await screen.findAllByRole('button', { name });
    await act(async () => fireEvent.press(buttons.at(-1)!));
  }
}
