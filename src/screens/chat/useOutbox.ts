import type { Participants } from '@domain/chat/threads';
import type { Message } from '@domain/schemas/chat';

import { useDevice } from '@/contexts/DeviceContext';
import { useMember } from '@/contexts/MemberContext';
import { createId } from '@/device/createId';
import { useSessionState } from '@/hooks/useSessionState';
import { sendMessage } from '@/services/chat';
import { getErrorText } from '@/services/errors';

/** `delivery` is present until the server has the message. */
export type DisplayedMessage = Message & { delivery?: { errorText: string | null } };

export interface Outbox {
  /** Newest first. */
  messages: DisplayedMessage[];
  /** `imagePath` is a staged file. */
  send: (text: string, imagePath: string | null) => void;
  retry: (message: Message) => void;
  remove: (messageId: string) => void;
}

const NO_MESSAGES: DisplayedMessage[] = [];

/** A thread's messages that are being sent or have failed. */
export function useOutbox(participants: Participants): Outbox {
  const { user } = useMember();
  const { media, clock } = useDevice();
  const [messages, updateMessages] = useSessionState(`outbox/${participants.id}`, NO_MESSAGES);

  function storeMessage(message: Message, errorText: string | null): void {
    updateMessages((current) => [
      { ...message, delivery: { errorText } },
      ...current.filter(({ id }) => id !== message.id),
    ]);
  }

  function removeMessage(messageId: string): void {
    updateMessages((current) => current.filter(({ id }) => id !== messageId));
  }

  async function deliverMessage(message: Message): Promise<void> {
    storeMessage(message, null);
    try {
      if (message.imagePath) await media.upload(message.imagePath, participants.id);
      await sendMessage(participants, message);
      removeMessage(message.id);
    } catch (error) {
      storeMessage(message, getErrorText(error));
    }
  }

  return {
    messages,
    remove: removeMessage,
    retry: (message) => void deliverMessage(message),
    send(text, imagePath) {
      const sender = { programId: user.programId, senderId: user.id, threadId: participants.id };
      void deliverMessage({ ...sender, id: createId(), text, imagePath, sentAt: clock.now() });
    },
  };
}
