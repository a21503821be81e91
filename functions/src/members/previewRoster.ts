import { previewRosterCallable } from '@domain/callables/members';

import { defineHandler } from '../core/handler';
import { indexKnownPeople } from './indexKnownPeople';
import { readRosterFile } from './readRosterFile';

export const previewRosterHandler = defineHandler(
  previewRosterCallable,
  ['coordinator'],
  async ({ database, caller }, { contentBase64, emailDomain, role }) => {
    const roster = await readRosterFile(Buffer.from(contentBase64, 'base64'), {
      emailDomain,
      role,
    });
    const index = await indexKnownPeople(database, caller.programId);
    const statuses = roster.invitees.map((invitee) => {
      const match = index.match(invitee);
      if (!match) return 'new' as const;
      return match.invite ? ('invited' as const) : ('member' as const);
    });
    return { ...roster, statuses };
  },
);
