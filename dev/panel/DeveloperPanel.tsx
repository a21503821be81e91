import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { Icon } from '@/components/Icon';
import { ErrorNotice } from '@/components/Notice';
import { Row, RowGroup } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { useAction } from '@/hooks/useAction';
import { RADIUS } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { DEMO_LOGINS } from '../logins';
import { DeviceSettings, type SettingsProps, SettingChips } from './DeviceSettings';

export function DeveloperPanel(props: SettingsProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const signIn = useAction(async (email: string) => {
    await props.controls.signIn(email);
    setIsOpen(false);
  });
  return (
    <>
      <Touchable label="Developer panel" onPress={() => setIsOpen(true)} style={styles.handle}>
        <Icon name="code-slash" size={12} color="onSolid" />
      </Touchable>
      {isOpen && (
        <Sheet title="Developer panel" onClose={() => setIsOpen(false)}>
          <RowGroup>
            {DEMO_LOGINS.map(({ name, description, email }) => (
              <Row
                key={email}
                avatarName={name}
                title={`Sign in as ${name}`}
                subtitle={description}
                onPress={() => signIn.run(email)}
              />
            ))}
          </RowGroup>
          <ErrorNotice text={signIn.errorText} />
          {Platform.OS === 'web' && <SettingChips {...props} name="surface" label="Run as" />}
          {props.settings.surface === 'phone' && <DeviceSettings {...props} />}
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  handle: {
    position: 'absolute',
    right: 0,
    top: '45%',
    width: 16,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: RADIUS.badge,
    borderBottomLeftRadius: RADIUS.badge,
    backgroundColor: colors.banner,
  },
}));
