export { createInvitesHandler } from './createInvites';
export { exportInvitesHandler } from './exportInvites';
export { previewRosterHandler } from './previewRoster';
export { redeemInviteHandler } from './redeemInvite';
export { saveRotationHandler } from './saveRotation';
export { renewInvitesHandler, revokeInvitesHandler } from './updateInvites';
export { updateMemberHandler } from './updateMember';
