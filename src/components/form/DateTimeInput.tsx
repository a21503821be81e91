import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { formatDate, formatTimeOfDay } from '@domain/time/format';

import { useDevice } from '@/contexts/DeviceContext';
import { useColors } from '@/theme/useTheme';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Inline, Stack } from '../Layout';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { DateTimeInputProps } from './DateTimeInputProps';
import { useInputStyles } from './FieldFrame';

/* The pickers work in the phone's own zone. Only their calendar fields are read. */
const MODES = {
  date: {
    pattern: 'yyyy-MM-dd',
    icon: 'calendar-outline',
    parseValue: (value: string) => parseISO(`${value}T12:00`),
    formatValue: (value: string) => formatDate(value, 'full'),
  },
  time: {
    pattern: 'HH:mm',
    icon: 'time-outline',
    parseValue: (value: string) => parseISO(`2000-01-01T${value}`),
    formatValue: formatTimeOfDay,
  },
} as const;

export function DateTimeInput(props: DateTimeInputProps): ReactElement {
  const { mode, label, value, onChange } = props;
  const { pattern, icon, parseValue, formatValue } = MODES[mode];
  const { clock } = useDevice();
  const styles = useInputStyles();
  const accentColor = useColors().tones.primary.text;
  const [iosDraft, setIosDraft] = useState<Date | null>(null);
  const valueText = value ? formatValue(value) : 'Choose';

  function commitDate(date: Date): void {
    onChange(format(date, pattern));
    setIosDraft(null);
  }

  function openPicker(): void {
    Keyboard.dismiss();
    const initialDate = value ? parseValue(value) : new Date(clock.now());
    if (Platform.OS === 'ios') return setIosDraft(initialDate);
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      onValueChange: (_event, date) => commitDate(date),
    });
  }

  return (
    <Inline gap="none">
      <Touchable
        label={label}
        aria-valuetext={valueText}
        onPress={openPicker}
        style={[styles.box, props.isInvalid && styles.invalid, { flex: 1 }]}
      >
        <Text variant="input" color={value ? 'text' : 'secondary'} style={{ flexGrow: 1 }}>
          {valueText}
        </Text>
        <Icon name={icon} size={18} color="secondary" />
      </Touchable>
      {props.isClearable && value ? (
        <IconButton
          icon="close-circle"
          label={`Clear ${label}`}
          size={20}
          color="secondary"
          onPress={() => onChange(null)}
        />
      ) : null}
      {iosDraft && (
        <Sheet
          title={label}
          onClose={() => setIosDraft(null)}
          footer={<Button label="Done" onPress={() => commitDate(iosDraft)} />}
        >
          <Stack align="center">
            <DateTimePicker
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              accentColor={accentColor}
              value={iosDraft}
              onValueChange={(_event, date) => setIosDraft(date)}
            />
          </Stack>
        </Sheet>
      )}
    </Inline>
  );
}
