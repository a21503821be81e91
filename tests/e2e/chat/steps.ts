import type { Page } from '@playwright/test';

import { getParticipants } from '@domain/chat/threads';
import type { Database } from '@functions/core/database';

import type { TestProgram } from '../../support/testProgram';
import { getButton, getField } from '../fixtures';

export async function sendChatMessage(page: Page, text: string) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}

/** "Message 1" to "Message N" from the student, one a minute, ending now. */
export function saveThread(
  database: Database,
  { student, evaluator }: TestProgram,
  messageCount: number,
) {
  const participants = getParticipants(student, evaluator.id);
  const { programId } = student;
  const lastMessageAt = Date.now() - 60_000;
  return database.runBatch((writer) => {
    const lastMessagePreview = `Message ${messageCount}`;
    writer.set('threads', {
      ...participants,
      programId,
      lastMessageAt,
      lastMessagePreview,
      lastSenderId: student.id,
    });
    for (let number = 1; number <= messageCount; number += 1) {
      writer.set('messages', {
        id: `message${number}`,
        programId,
        threadId: participants.id,
        senderId: student.id,
        text: `Message ${number}`,
        imagePath: null,
        sentAt: lastMessageAt - (messageCount - number) * 60_000,
      });
    }
  });
}
