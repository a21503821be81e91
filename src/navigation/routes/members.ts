import { InviteFormScreen } from '@/screens/invites/InviteFormScreen';
import { InvitesScreen } from '@/screens/invites/InvitesScreen';
import { MemberScreen } from '@/screens/people/MemberScreen';
import { RotationFormScreen } from '@/screens/rotations/RotationFormScreen';
import { RotationsScreen } from '@/screens/rotations/RotationsScreen';

import type { RouteTable } from '../routeTable';

export type MembersParams = {
  Rotations: undefined;
  RotationForm: { rotationId?: string } | undefined;
  Invites: undefined;
  InviteForm: undefined;
  Member: { userId: string };
};

export const MEMBER_ROUTES: RouteTable<MembersParams> = {
  Rotations: {
    path: 'rotations',
    title: 'Rotations',
    roles: ['coordinator'],
    component: RotationsScreen,
  },
  RotationForm: {
    path: 'rotation-form',
    title: 'Rotation',
    roles: ['coordinator'],
    component: RotationFormScreen,
  },
  Invites: { path: 'invites', title: 'Invites', roles: ['coordinator'], component: InvitesScreen },
  InviteForm: {
    path: 'invite-form',
    title: 'Invite people',
    roles: ['coordinator'],
    component: InviteFormScreen,
  },
  Member: {
    path: 'people/:userId',
    title: 'Member',
    roles: ['coordinator'],
    component: MemberScreen,
  },
};
