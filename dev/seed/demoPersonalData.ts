import { getMessagePreview, getParticipants } from '@domain/chat/threads';
import { addDays, HOUR_MS, MINUTE_MS } from '@domain/time/dates';

import type { StudentSeedContext } from './demoContext';
import demoText from './demoText.json';
import { buildCredential, createRandomId } from './factories';

export function writeDemoWallet({
  writer,
  random,
  program,
  student,
  studentIndex,
  today,
}: StudentSeedContext): void {
  const requiredTypes = program.credentialTypes.filter(({ required }) => required);
  // The first student has one credential expiring and one missing; the second has one expired.
  const heldTypes = studentIndex === 0 ? requiredTypes.slice(0, -1) : requiredTypes;
  heldTypes.forEach(({ name, validityMonths }, index) => {
    const specialDayCount = index === 0 ? [20, -9][studentIndex] : undefined;
    const expiresOn = addDays(today, specialDayCount ?? 60 + random.getInteger(100));
    const credential = buildCredential(student, {
      type: name,
      issuer: index === 0 ? 'Heart association' : 'Campus health',
      issuedOn: addDays(expiresOn, -30 * (validityMonths ?? 12)),
      expiresOn: validityMonths === null ? null : expiresOn,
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

export function writeDemoThread({ writer, student, group, now }: StudentSeedContext): void {
  const { programId } = student;
  const participants = getParticipants(student, group.evaluator.id);
  demoText.messages.forEach((text, index) => {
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
