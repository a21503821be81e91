import { fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, Platform, ScrollView, TextInput, View } from 'react-native';

import { pressButton } from '@tests/phone/interactions';

import { Button } from '../Button';
import { ErrorNotice } from '../Notice';
import { ChipField } from './ChoiceFields';
import { FormScrollView } from './FormScrollView';
import { Input } from './Input';
import { Select } from './Select';

const OPTIONS = [{ value: 'lab', label: 'Lab' }];
const { scrollTo } = ScrollView.prototype;
const announce = AccessibilityInfo.announceForAccessibilityWithOptions;

function InvalidForm() {
  const { control, handleSubmit } = useForm<{ setting: string }>({
    resolver: () => ({
      values: {},
      errors: { setting: { type: 'custom', message: 'Choose one' } },
    }),
  });
  return (
    <FormScrollView>
      <ChipField control={control} name="setting" label="Setting" options={OPTIONS} />
      <Button label="Save" onPress={handleSubmit(jest.fn())} />
    </FormScrollView>
  );
}

function setViewportHeight(height: number) {
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout: { height } } });
}

/** Jest has no layout, so every field measures 50 pt at 500 pt. It also sets no `innerViewRef`. */
function renderMeasured(form: Parameters<typeof render>[0]) {
  for (const { prototype } of [View, TextInput] as { prototype: View }[]) {
    jest.mocked(prototype.measureLayout).mockImplementation((_parent, onSuccess) => {
      onSuccess(0, 500, 300, 50);
    });
  }
  render(form);
  screen.UNSAFE_getByType(ScrollView).props.innerViewRef.current = {};
}

afterEach(() => jest.clearAllMocks());

test('scrolls to the focused input when the keyboard shrinks the form', () => {
  renderMeasured(
    <FormScrollView>
      <Input label="Notes" />
    </FormScrollView>,
  );
  setViewportHeight(700);
  fireEvent(screen.getByLabelText('Notes'), 'focus');
  expect(scrollTo).not.toHaveBeenCalled();

  setViewportHeight(300);
  expect(scrollTo).toHaveBeenCalledWith({ y: 326 });
});

test('scrolls to an invalid field that has no text input', async () => {
  renderMeasured(<InvalidForm />);
  setViewportHeight(300);
  await pressButton('Save');
  expect(scrollTo).toHaveBeenCalledWith({ y: 326 });
});

test('announces the error of a field with its label', async () => {
  render(<InvalidForm />);
  await fireEventAsync.press(screen.getByRole('button'));
  expect(announce).toHaveBeenCalledWith('Setting: Choose one', { queue: true });
});

test('announces the error of an action', () => {
  render(<ErrorNotice text="No connection" />);
  expect(announce).toHaveBeenCalledWith('No connection', { queue: true });
});

test('exposes a Select to screen readers under its label', () => {
  render(<Select label="Setting" options={OPTIONS} value="lab" onChange={jest.fn()} />);
  const control = screen.getByLabelText('Setting');
  expect(control).toBeVisible();
  expect(control.type).toBe(Platform.OS === 'ios' ? 'View' : 'RNCAndroidDialogPicker');
});
