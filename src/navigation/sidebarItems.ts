import { capitalizeFirst, getPlural } from '@domain/text';

import type { Member } from '@/contexts/MemberContext';

import type { TabParams } from './params';
import type { StackParams } from './stackRoutes';
import type { NavigationIcon } from './tabRoutes';

export interface SidebarItem {
  name: keyof TabParams | keyof StackParams;
  label: string;
  icon: NavigationIcon;
}

const HOME: SidebarItem = { name: 'Home', label: 'Home', icon: 'home' };
const REVIEW_QUEUE: SidebarItem = {
  name: 'ReviewQueue',
  label: 'Review queue',
  icon: 'file-tray-full',
};
const TODAY: SidebarItem = { name: 'Today', label: 'Today', icon: 'today' };
const LECTURES: SidebarItem = { name: 'Lectures', label: 'Lectures', icon: 'school' };

export function getSidebarItems({ user, program }: Member): SidebarItem[] {
  if (user.role === 'evaluator') {
    return [
      HOME,
      REVIEW_QUEUE,
      TODAY,
      { name: 'Students', label: 'Students', icon: 'people' },
      LECTURES,
      { name: 'Chat', label: 'Chat', icon: 'chatbubble' },
    ];
  }
  const rotationsLabel = capitalizeFirst(getPlural(program.terms.rotation));
  const chat: SidebarItem = { name: 'Threads', label: 'Chat', icon: 'chatbubble' };
  return [
    HOME,
    REVIEW_QUEUE,
    TODAY,
    { name: 'People', label: 'People', icon: 'people' },
    { name: 'Sites', label: 'Sites', icon: 'business' },
    { name: 'Rotations', label: rotationsLabel, icon: 'repeat' },
    LECTURES,
    { name: 'Competencies', label: 'Competencies', icon: 'ribbon' },
    { name: 'CredentialGrid', label: 'Credentials', icon: 'shield-checkmark' },
    { name: 'Reports', label: 'Reports', icon: 'bar-chart' },
    ...(user.studentIds.length > 0 ? [chat] : []),
    { name: 'Setup', label: 'Setup', icon: 'construct' },
  ];
}
