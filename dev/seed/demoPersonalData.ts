import { getMessagePreview, getParticipants } from '@domain/chat/threads';
import { addDays, HOUR_MS, MINUTE_MS } from '@domain/time/dates';
import { getLocalDate } from '@domain/time/zonedTime';

import type { StudentSeedContext } from './demoContext';
import { GROUP_SIZE } from './demoSetup';
import demoText from './demoText.json';
import { buildCredential, createRandomId } from './factories';

/** Days until the first credential expires, by the student's index in the cohort. */
const BLS_DAY_COUNTS: Record<number, number> = { 0: 20, 1: -9, 11: -3, 14: 12, 18: -25, 21: 27 };
const INDEXES_MISSING_A_CREDENTIAL = [0, 19];

export function writeDemoWallet(context: StudentSeedContext): void {
  const { writer, random, now, program, student, studentIndex, groupIndex } = context;
  const cohortIndex = groupIndex * GROUP_SIZE + studentIndex;
  const today = getLocalDate(now, program.timeZone);
  const requiredTypes = program.credentialTypes.filter(({ required }) => required);
  const isMissingOne = INDEXES_MISSING_A_CREDENTIAL.includes(cohortIndex);
  const heldTypes = isMissingOne ? requiredTypes.slice(0, -1) : requiredTypes;
  heldTypes.forEach(({ name, validityMonths }, index) => {
    const isBls = index === 0;
    const validDayCount = Math.round(((validityMonths ?? 12) * 365) / 12);
    const remainingDayCount =
      (isBls ? BLS_DAY_COUNTS[cohortIndex] : undefined) ??
      45 + random.getInteger(validDayCount - 120);
    const expiresOn = addDays(today, remainingDayCount);
    const credential = buildCredential(student, {
      type: name,
      issuer: isBls ? 'Heart association' : 'Campus health',
      number: isBls ? String(27_000_000 + random.getInteger(1_000_000)) : '',
      issuedOn: addDays(expiresOn, -validDayCount),
      expiresOn: validityMonths === null ? null : expiresOn,
      updatedAt: now,
    });
    writer.set('credentials', credential);
  });
}

export function writeDemoReminder({ writer, student, group }: StudentSeedContext): void {
  writer.set('reminders', {
    id: createRandomId(),
    programId: student.programId,
    userId: student.id,
    rotationId: group.rotation.id,
    weekdays: group.rotation.weekdays,
    time: null,
    leadMin: 30,
    enabled: true,
    mutationId: 'initial',
  });
}

export function writeDemoThread(context: StudentSeedContext): void {
  const { writer, student, studentIndex, group, now } = context;
  const { programId } = student;
  const participants = getParticipants(student, group.evaluator.id);
  demoText.threads[studentIndex]?.forEach((text, index) => {
    const senderId = index % 2 === 0 ? student.id : group.evaluator.id;
    const sentAt = now - 3 * HOUR_MS + index * 12 * MINUTE_MS;
    const threadId = participants.id;
    writer.set('messages', {
      id: createRandomId(),
      programId,
      threadId,
      senderId,
      text,
      imagePath: null,
      sentAt,
    });
    writer.set('threads', {
      ...participants,
      programId,
      lastMessageAt: sentAt,
      lastMessagePreview: getMessagePreview({ text }),
      lastSenderId: senderId,
    });
  });
}
