import { fireEvent, renderAsync, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Animated, Keyboard, Modal, Platform } from 'react-native';

import { pressButton } from '@tests/phone/interactions';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { ToastProvider, useShowToast } from './ToastProvider';

function SaveButton() {
  const showToast = useShowToast();
  return <Button label="Save" onPress={() => showToast({ message: 'Saved' })} />;
}

async function renderSheet() {
  const onClose = jest.fn();
  await renderAsync(
    <ToastProvider>
      <Sheet title="Reason" onClose={onClose}>
        <SaveButton />
      </Sheet>
    </ToastProvider>,
  );
  return onClose;
}

function pressBackdrop() {
  fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));
}

test('closes on a tap outside', async () => {
  const onClose = await renderSheet();
  pressBackdrop();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('closes only the keyboard on a tap outside while the keyboard is open', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const onClose = await renderSheet();
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  pressBackdrop();
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});

test.each(['requestClose', 'accessibilityEscape'])('closes on %s', async (eventName) => {
  const onClose = await renderSheet();
  fireEvent(screen.getByText('Reason'), eventName);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('shows a toast inside the modal, which covers the screen', async () => {
  await renderSheet();
  await pressButton('Save');
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Saved')).toBeVisible();
});

test('has no modal transition on iOS, where one blocks the next sheet', async () => {
  await renderSheet();
  const { animationType } = screen.UNSAFE_getByType(Modal).props;
  expect(animationType).toBe(Platform.OS === 'ios' ? 'none' : 'fade');
});

test('does not slide in when motion is reduced', async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);
  const timing = jest.spyOn(Animated, 'timing');
  await renderSheet();
  const durations = timing.mock.calls.map(([, { duration }]) => duration);
  expect(durations).toEqual(Platform.OS === 'ios' ? [0] : []);
});
