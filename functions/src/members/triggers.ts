import { createCallable } from '../core/triggers';
import * as handlers from './handlers';

export const createInvites = createCallable(handlers.createInvitesHandler);
export const exportInvites = createCallable(handlers.exportInvitesHandler);
export const previewRoster = createCallable(handlers.previewRosterHandler, { memory: '512MiB' });
export const redeemInvite = createCallable(handlers.redeemInviteHandler);
export const renewInvites = createCallable(handlers.renewInvitesHandler);
export const revokeInvites = createCallable(handlers.revokeInvitesHandler);
export const saveRotation = createCallable(handlers.saveRotationHandler);
export const updateMember = createCallable(handlers.updateMemberHandler);
