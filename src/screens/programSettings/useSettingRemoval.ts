import type { ProgramSettings } from '@domain/program/settingsForms';

import { useConfirm } from '@/components/ConfirmProvider';
import { useShowToast } from '@/components/ToastProvider';
import { useMember } from '@/contexts/MemberContext';
import { useAction } from '@/hooks/useAction';
import { updateProgramSettings } from '@/services/programSetup';

interface Removal {
  name: string;
  effectText: string;
  /** The settings without the removed item. */
  settings: Partial<ProgramSettings>;
}

interface SettingRemoval {
  removeItem: (removal: Removal) => Promise<void>;
  errorText: string | null;
}

/** Confirms, then saves, the removal of one item from a list of the program. */
export function useSettingRemoval(): SettingRemoval {
  const { program } = useMember();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const update = useAction(updateProgramSettings);

  async function removeItem({ name, effectText, settings }: Removal): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${name}?`,
      message: effectText,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed && (await update.run(program.id, settings))) {
      showToast({ message: `Removed ${name}` });
    }
  }

  return { removeItem, errorText: update.errorText };
}
