import type { ReactElement } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';

interface KeyboardAvoiderProps extends ViewProps {
  /** The safe area that the children already pad. The keyboard covers it. */
  bottomInset: number;
}

/** Keeps its children above the keyboard. It must start at the top of the window. */
export function KeyboardAvoider({ bottomInset, ...props }: KeyboardAvoiderProps): ReactElement {
  // Android needs padding too: edge-to-edge stops the keyboard from resizing the window.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} {...props} />
  );
}
