import { useEffect, useEffectEvent, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { sbarInputSchema, type SbarValues } from '@domain/records/forms';

import { useMember } from '@/contexts/MemberContext';
import { loadUnsavedInput, removeUnsavedInput, saveUnsavedInput } from '@/offline/unsavedInput';

interface UnsavedInput {
  /** True when the form holds input from an earlier visit. */
  isRestored: boolean;
  /** Removes the stored input, and returns the form to its saved values. */
  discardInput: () => Promise<void>;
  /** Removes the stored input after a save. */
  clearInput: () => Promise<void>;
}

/** Stores every edit of `form` on the device, and restores it when the form opens again. */
export function useUnsavedInput(form: UseFormReturn<SbarValues>, formName: string): UnsavedInput {
  const userId = useMember().user.id;
  const [isRestored, setIsRestored] = useState(false);
  const { subscribe, reset } = form;

  const restoreValues = useEffectEvent((values: SbarValues | null) => {
    if (!values) return;
    reset(values, { keepDefaultValues: true });
    setIsRestored(true);
  });

  useEffect(() => {
    void loadUnsavedInput(userId, formName, sbarInputSchema).then(restoreValues);
    return subscribe({
      formState: { values: true },
      callback: ({ values, type }) => {
        if (type === 'change') void saveUnsavedInput(userId, formName, values);
      },
    });
  }, [userId, formName, subscribe]);

  const clearInput = (): Promise<void> => removeUnsavedInput(userId, formName);
  return {
    isRestored,
    clearInput,
    discardInput() {
      reset();
      setIsRestored(false);
      return clearInput();
    },
  };
}
