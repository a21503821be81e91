import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from '../ConfirmProvider';

interface DiscardGuard {
  /** Leaves without asking, after a save. Goes back unless `navigate` is given. */
  closeForm: (navigate?: () => void) => void;
}

/** Asks before Back, a swipe or Android Back discards a form's unsaved input. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isSavedRef.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you entered hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return {
    closeForm(navigate = () => navigation.goBack()) {
      isSavedRef.current = true;
      navigate();
    },
  };
}
