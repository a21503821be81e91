import { InviteFormScreen } from '@/screens/invites/InviteFormScreen';
import { InvitesScreen } from '@/screens/invites/InvitesScreen';
import { RosterImportScreen } from '@/screens/invites/RosterImportScreen';
import { MemberScreen } from '@/screens/people/MemberScreen';
import { RotationFormScreen } from '@/screens/rotations/RotationFormScreen';
import { RotationsScreen } from '@/screens/rotations/RotationsScreen';

import type { RouteTable } from '../routeTable';

export type MembersParams = {
  Rotations: { status?: string } | undefined;
  /** With `copyFor`, the form is a new copy of `rotationId`. */
  RotationForm: { rotationId?: string; copyFor?: 'group' | 'block' } | undefined;
  Invites: { status?: string } | undefined;
  /** `code` names a revoked invite whose details fill the form. */
  InviteForm: { code?: string } | undefined;
  RosterImport: undefined;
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
  RosterImport: {
    path: 'roster-import',
    title: 'Import a roster',
    roles: ['coordinator'],
    component: RosterImportScreen,
  },
  Member: {
    path: 'people/:userId',
    title: 'Member',
    roles: ['coordinator'],
    component: MemberScreen,
  },
};
