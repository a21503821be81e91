import { type ReactElement, type ReactNode, useState } from 'react';

import type { Session } from '@domain/schedule/sessions';
import type { User } from '@domain/schemas/members';
import { formatDate } from '@domain/time/format';

import { Avatar } from '@/components/Avatar';
import { Button, type ButtonProps } from '@/components/Button';
import { Inline, Stack } from '@/components/Layout';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';

export interface StudentSessionProps {
  student: Pick<User, 'id' | 'name'>;
  session: Session;
  onClose: () => void;
}

export function StudentSessionHeading({
  student,
  session,
}: Omit<StudentSessionProps, 'onClose'>): ReactElement {
  return (
    <Inline gap="md">
      <Avatar name={student.name} />
      <Stack grow gap="none">
        <Text variant="row">{student.name}</Text>
        <Text variant="secondary">{`${session.name} · ${formatDate(session.date)}`}</Text>
      </Stack>
    </Inline>
  );
}

interface SessionFormSheetProps extends StudentSessionProps {
  title: string;
  isDirty: boolean;
  errorText: string | null;
  submitButton: ButtonProps;
  children: ReactNode;
}

/** Asks about unsaved input in its own footer, because iOS shows one modal at a time. */
export function SessionFormSheet(props: SessionFormSheetProps): ReactElement {
  const { title, isDirty, errorText, submitButton, children, onClose } = props;
  const [isDiscarding, setIsDiscarding] = useState(false);
  const footer = isDiscarding ? (
    <>
      <Notice tone="warning" title="Discard what you entered?" />
      <Inline wrap>
        <Button
          grow
          variant="secondary"
          label="Keep editing"
          onPress={() => setIsDiscarding(false)}
        />
        <Button grow variant="danger" label="Discard" onPress={onClose} />
      </Inline>
    </>
  ) : (
    <>
      <ErrorNotice text={errorText} />
      <Button {...submitButton} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={isDirty ? () => setIsDiscarding(true) : onClose}>
      <StudentSessionHeading student={props.student} session={props.session} />
      {children}
    </Sheet>
  );
}
