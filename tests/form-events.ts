import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a control by its accessible name, and waits for the promises that the press starts. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Replaces a field's text in one event, as a paste does. */
export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await act(() => jest.advanceTimersByTimeAsync(0));
}
