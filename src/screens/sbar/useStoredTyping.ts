import { useEffect, useEffectEvent, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { sbarTypingSchema, type SbarValues } from '@domain/records/forms';

import { useMember } from '@/contexts/MemberContext';
import { loadTyping, removeTyping, saveTyping } from '@/offline/storedTyping';

interface StoredTyping {
  /** True when the form holds typing from an earlier visit. */
  isRestored: boolean;
  /** Removes the stored typing, and returns the form to its saved values. */
  discardTyping: () => Promise<void>;
  /** Removes the stored typing after a save. */
  clearTyping: () => Promise<void>;
}

/** Stores every edit of `form` on the device, and restores it when the form opens again. */
export function useStoredTyping(form: UseFormReturn<SbarValues>, formName: string): StoredTyping {
  const userId = useMember().user.id;
  const [isRestored, setIsRestored] = useState(false);
  const { subscribe, reset } = form;

  const restoreValues = useEffectEvent((values: SbarValues | null) => {
    if (!values) return;
    reset(values, { keepDefaultValues: true });
    setIsRestored(true);
  });

  useEffect(() => {
    void loadTyping(userId, formName, sbarTypingSchema).then(restoreValues);
    return subscribe({
      formState: { values: true },
      callback: ({ values, type }) => {
        if (type === 'change') void saveTyping(userId, formName, values);
      },
    });
  }, [userId, formName, subscribe]);

  const clearTyping = (): Promise<void> => removeTyping(userId, formName);
  return {
    isRestored,
    clearTyping,
    discardTyping() {
      reset();
      setIsRestored(false);
      return clearTyping();
    },
  };
}
