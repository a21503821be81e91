import type { ReactElement } from 'react';

import { updateMemberCallable } from '@domain/callables/members';
import type { User } from '@domain/schemas/members';
import { getPlural } from '@domain/text';

import { ActionButton } from '@/components/ActionButton';
import { useConfirm } from '@/components/ConfirmProvider';
import { useShowToast } from '@/components/ToastProvider';
import { useMember } from '@/contexts/MemberContext';
import { useAction } from '@/hooks/useAction';
import { callFunction } from '@/services/functions';

export function MemberStatusButton({ member }: { member: User }): ReactElement {
  const { user, program } = useMember();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const isActive = member.status === 'active';
  const changeStatus = useAction(async (status: 'active' | 'deactivated') => {
    await callFunction(updateMemberCallable, { userId: member.id, status });
    showToast({ message: `${member.name} ${status === 'active' ? 'reactivated' : 'deactivated'}` });
  });

  async function confirmDeactivation(): Promise<void> {
    const isSelf = member.id === user.id;
    const effect =
      member.role === 'student'
        ? 'Their records stay, and you can reactivate them later.'
        : `They’re taken off their ${getPlural(program.terms.rotation)}, and their evaluations stay.`;
    const isConfirmed = await confirm({
      title: isSelf ? 'Deactivate yourself?' : `Deactivate ${member.name}?`,
      message: isSelf
        ? 'You lose access at once, and only another coordinator can restore it.'
        : `They lose access at once. ${effect}`,
      confirmLabel: 'Deactivate',
      isDestructive: true,
    });
    if (isConfirmed) await changeStatus.run('deactivated');
  }

  return (
    <ActionButton
      action={changeStatus}
      label={isActive ? 'Deactivate member' : 'Reactivate member'}
      icon={isActive ? 'ban-outline' : 'refresh'}
      variant={isActive ? 'dangerPlain' : 'primary'}

      onPress={isActive ? confirmDeactivation : () => changeStatus.run('active')}
    />
  );
}
