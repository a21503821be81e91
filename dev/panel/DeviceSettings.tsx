import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import type { Position } from '@domain/schemas/checkIns';
import { capitalizeFirst } from '@domain/text';

import { Chip, ChipGroup } from '@/components/Chip';
import { DateTimeInput } from '@/components/form/DateTimeInput';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Input } from '@/components/form/Input';
import { Switch } from '@/components/form/Switch';
import { Grid, Inline } from '@/components/Layout';
import { Row, RowGroup } from '@/components/Row';
import { useNow } from '@/hooks/useNow';

import type { Controls } from '../controls';
import { DEMO_SITE_COORDINATES } from '../logins';
import { movePositionNorth, type Settings, settingsSchema } from '../settings';

export interface SettingsProps {
  settings: Settings;
  controls: Controls;
}

interface SettingChipsProps extends SettingsProps {
  name: 'surface' | 'location' | 'notifications' | 'media';
  label: string;
}

export function SettingChips({ settings, controls, name, label }: SettingChipsProps): ReactElement {
  const values: string[] = settingsSchema.shape[name].unwrap().options;
  return (
    <FieldFrame label={label}>
      <ChipGroup
        wrap
        label={label}
        options={values.map((value) => ({
          value,
          label: capitalizeFirst(value.replace('_', ' ')),
        }))}
        value={settings[name]}
        onChange={(value) => controls.updateSettings({ [name]: value })}
      />
    </FieldFrame>
  );
}

function PositionSettings({ settings: { position }, controls }: SettingsProps): ReactElement {
  const coordinatesText = `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`;

  function updatePosition(changes: Partial<Position>): void {
    const result = settingsSchema.shape.position.safeParse({ ...position, ...changes });
    if (result.success) controls.updateSettings({ location: 'located', position: result.data });
  }

  return (
    <FieldFrame label="Position" hint="Paste a site’s latitude and longitude to stand on it.">
      <Input
        label="Coordinates"
        placeholder={coordinatesText}
        onChangeText={(text) => {
          const [lat, lng] = text.split(',').map(parseFloat);
          updatePosition({ lat, lng });
        }}
      />
      <Inline wrap>
        {[30, 800].map((distanceM) => (
          <Chip
            key={distanceM}
            label={`${distanceM} m from the demo site`}
            onPress={() => updatePosition(movePositionNorth(DEMO_SITE_COORDINATES, distanceM))}
          />
        ))}
        {[20, 150].map((accuracyM) => (
          <Chip
            key={accuracyM}
            label={`Accurate to ${accuracyM} m`}
            isSelected={position.accuracyM === accuracyM}
            onPress={() => updatePosition({ accuracyM })}
          />
        ))}
        <Chip
          label="Reported as mocked"
          isSelected={position.mocked}
          onPress={() => updatePosition({ mocked: !position.mocked })}
        />
      </Inline>
    </FieldFrame>
  );
}

function ClockSettings({ controls }: SettingsProps): ReactElement {
  const now = useNow();
  const [date, time] = [format(now, 'yyyy-MM-dd'), format(now, 'HH:mm')];

  function setClock(newDate: string | null, newTime: string | null): void {
    if (!newDate || !newTime) return;
    const clockOffsetMs = parseISO(`${newDate}T${newTime}`).getTime() - Date.now();
    controls.updateSettings({ clockOffsetMs });
  }

  return (
    <FieldFrame label="Clock" hint="In this device’s time zone. A future time flags a check-in.">
      <Grid minColumnWidth={130}>
        <DateTimeInput
          mode="date"
          label="Date"
          value={date}
          onChange={(value) => setClock(value, time)}
        />
        <DateTimeInput
          mode="time"
          label="Time"
          value={time}
          onChange={(value) => setClock(date, value)}
        />
      </Grid>
      <Inline>
        <Chip
          label="Use the real time"
          onPress={() => controls.updateSettings({ clockOffsetMs: 0 })}
        />
      </Inline>
    </FieldFrame>
  );
}

export function DeviceSettings(props: SettingsProps): ReactElement {
  const airplaneSwitch = (
    <Switch
      label="Airplane mode"
      value={props.settings.isOffline}
      onChange={(isOffline) => props.controls.updateSettings({ isOffline })}
    />
  );
  return (
    <>
      <RowGroup>
        <Row icon="airplane" title="Airplane mode" action={airplaneSwitch} />
      </RowGroup>
      <SettingChips {...props} name="location" label="Location" />
      <PositionSettings {...props} />
      <ClockSettings {...props} />
      <SettingChips {...props} name="notifications" label="Notification permission" />
      <SettingChips {...props} name="media" label="Media store" />
    </>
  );
}
