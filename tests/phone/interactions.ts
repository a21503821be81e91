import { fireEventAsync, screen } from '@testing-library/react-native';

/* `fireEventAsync` keeps the state updates of an async event handler inside `act`. */

export async function pressControl(role: string, name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function enterText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
