import type { ComponentType } from 'react';

import type { Role } from '@domain/schemas/members';

import type { IconName } from '@/components/Icon';
import { ThreadsScreen } from '@/screens/chat/ThreadsScreen';
import { CoordinatorHomeScreen } from '@/screens/coordinatorHome/CoordinatorHomeScreen';
import { EvaluatorHomeScreen } from '@/screens/evaluatorHome/EvaluatorHomeScreen';
import { LogbookScreen } from '@/screens/logbook/LogbookScreen';
import { PeopleScreen } from '@/screens/people/PeopleScreen';
import { ReportsScreen } from '@/screens/reports/ReportsScreen';
import { SetupScreen } from '@/screens/setup/SetupScreen';
import { SkillsScreen } from '@/screens/skills/SkillsScreen';
import { StudentHomeScreen } from '@/screens/studentHome/StudentHomeScreen';
import { StudentsScreen } from '@/screens/students/StudentsScreen';
import { WalletScreen } from '@/screens/wallet/WalletScreen';
import { YouScreen } from '@/screens/you/YouScreen';

import type { TabParams } from './params';

/** An icon that has an `-outline` form for its unselected state. */
export type NavigationIcon<Name = IconName> = Name extends `${infer Filled}-outline`
  ? Filled & IconName
  : never;

interface TabRoute {
  name: keyof TabParams;
  icon: NavigationIcon;
  component: ComponentType;
}

const YOU_TAB: TabRoute = { name: 'You', icon: 'person', component: YouScreen };

export const TAB_ROUTES: Record<Role, TabRoute[]> = {
  student: [
    { name: 'Home', icon: 'home', component: StudentHomeScreen },
    { name: 'Logbook', icon: 'book', component: LogbookScreen },
    { name: 'Skills', icon: 'ribbon', component: SkillsScreen },
    { name: 'Wallet', icon: 'wallet', component: WalletScreen },
    YOU_TAB,
  ],
  evaluator: [
    { name: 'Home', icon: 'file-tray-full', component: EvaluatorHomeScreen },
    { name: 'Students', icon: 'people', component: StudentsScreen },
    { name: 'Chat', icon: 'chatbubble', component: ThreadsScreen },
    YOU_TAB,
  ],
  coordinator: [
    { name: 'Home', icon: 'home', component: CoordinatorHomeScreen },
    { name: 'People', icon: 'people', component: PeopleScreen },
    { name: 'Setup', icon: 'construct', component: SetupScreen },
    { name: 'Reports', icon: 'bar-chart', component: ReportsScreen },
    YOU_TAB,
  ],
};

export function getTabPath(name: keyof TabParams): string {
  return name === 'Home' ? '' : name.toLowerCase();
}
