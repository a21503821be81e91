import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { messageSchema } from '@domain/schemas/chat';

import { Input } from '@/components/form/Input';
import { IconButton } from '@/components/IconButton';
import { Inline } from '@/components/Layout';
import { useImagePicker } from '@/components/media/useImagePicker';
import { ErrorNotice, Hint } from '@/components/Notice';
import { useDevice } from '@/contexts/DeviceContext';
import { useMember } from '@/contexts/MemberContext';
import type { PickedFile } from '@/device/FilePicker';
import { useAction } from '@/hooks/useAction';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useSessionState } from '@/hooks/useSessionState';
import { RADIUS, SPACING } from '@/theme/metrics';

import type { Outbox } from './useOutbox';

const SENDS_ON_ENTER = Platform.OS === 'web';

interface ComposerProps {
  threadId: string;
  onSend: Outbox['send'];
}

/** The typed text, which is restored when the user returns to the thread. */
function useDraftText(threadId: string): [string, (text: string) => void] {
  const [savedText, updateSavedText] = useSessionState(`draft/${threadId}`, '');
  // A controlled input needs its value synchronously, which session state does not provide.
  const [text, setText] = useState(savedText);
  function changeText(newText: string): void {
    setText(newText);
    updateSavedText(() => newText);
  }
  return [text, changeText];
}

export function Composer({ threadId, onSend }: ComposerProps): ReactElement {
  const { program } = useMember();
  const { media, surface } = useDevice();
  const isConnected = useIsConnected();
  const [text, setText] = useDraftText(threadId);
  const [image, setImage] = useState<PickedFile | null>(null);
  const picker = useImagePicker(setImage);
  const { data: messageText, error } = messageSchema.shape.text.safeParse(text);
  const canSend = isConnected && !error && Boolean(messageText || image);

  const send = useAction(async () => {
    if (!canSend) return;
    onSend(messageText ?? '', image && (await media.stage(image.uri, image.contentType)));
    setText('');
    setImage(null);
  });

  return (
    <>
      <ErrorNotice text={error?.issues[0]?.message ?? picker.errorText ?? send.errorText} />
      {image && (
        <Inline gap="none">
          <Image source={image.uri} accessibilityLabel="Attached photo" style={styles.thumbnail} />
          <IconButton
            icon="close-circle"
            label="Remove photo"
            color="secondary"
            onPress={() => setImage(null)}
          />
        </Inline>
      )}
      <Inline gap="none" align="flex-end" style={styles.controls}>
        <IconButton
          icon="image-outline"
          label="Attach a photo"
          color="primary"
          disabled={!isConnected}
          onPress={() => picker.run('library')}
        />
        {surface === 'phone' && text === '' && (
          <IconButton
            icon="camera-outline"
            label="Take a photo"
            color="primary"
            disabled={!isConnected}
            onPress={() => picker.run('camera')}
          />
        )}
        <View style={styles.input}>
          <Input
            multiline={!SENDS_ON_ENTER}
            label="Message"
            placeholder="Message"
            value={text}
            onChangeText={setText}
            readOnly={!isConnected}
            submitBehavior={SENDS_ON_ENTER ? 'submit' : 'newline'}
            blurOnSubmit={false}
            onSubmitEditing={() => void send.run()}
            style={styles.inputText}
          />
        </View>
        <IconButton
          icon="arrow-up-circle"
          label="Send"
          size={38}
          color="primary"
          disabled={!canSend}
          onPress={send.run}
        />
      </Inline>
      {isConnected ? (
        <Hint
          icon="lock-closed"
          text={`Leave out ${program.terms.patient} names and other identifiers.`}
        />
      ) : (
        <Hint icon="cloud-offline" text="Chat needs a connection. What you typed will stay here." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 64, height: 64, borderRadius: RADIUS.control },
  controls: { marginHorizontal: -SPACING.sm },
  input: { flex: 1, marginHorizontal: SPACING.xs, marginBottom: -3 },
  inputText: { minHeight: 48, maxHeight: 120 },
});
