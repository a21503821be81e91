import { type ReactElement, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { formatCoordinates } from '@domain/sites/coordinateText';
import type { SiteFields, SiteFormValues } from '@domain/sites/siteForm';
import { parseLocation } from '@domain/sites/siteLocation';

import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { Inline, Stack } from '@/components/Layout';
import { ErrorNotice } from '@/components/Notice';
import { useDevice } from '@/contexts/DeviceContext';
import { useMember } from '@/contexts/MemberContext';

import { CoordinatesStatus } from './CoordinatesStatus';
import { type FoundLocation, useLocationLookup } from './useLocationLookup';

export interface SiteFieldsProps {
  form: UseFormReturn<SiteFormValues, unknown, SiteFields>;
}

export function SiteLocationFields({ form }: SiteFieldsProps): ReactElement {
  const { control } = form;
  const { program } = useMember();
  const { surface } = useDevice();
  const [location, radiusM, timeZone] = useWatch({
    control,
    name: ['location', 'radiusM', 'timeZone'],
  });
  const [found, setFound] = useState<FoundLocation | null>(null);
  const [lastLookup, setLastLookup] = useState<'readPosition' | 'findAddress'>('readPosition');
  const lookup = useLocationLookup(fillLocation);
  const { coordinates } = parseLocation(location);

  function fillLocation(newLocation: FoundLocation): void {
    setFound(newLocation);
    const text = formatCoordinates(newLocation);
    form.setValue('location', text, { shouldDirty: true, shouldValidate: true });
  }

  function readPosition(): Promise<boolean> {
    setLastLookup('readPosition');
    return lookup.readPosition.run();
  }

  function findAddress(): Promise<boolean> {
    setLastLookup('findAddress');
    return lookup.findAddress.run(form.getValues('address'));
  }

  return (
    <>
      <TextField
        control={control}
        name="address"
        label="Address"
        isOptional
        autoComplete="street-address"
        autoCapitalize="words"
      />
      <Stack gap="sm">
        <TextField
          control={control}
          name="location"
          label="Coordinates or maps link"
          placeholder="e.g. 41.87810, -87.62980"
          hint="Paste coordinates, or a full link from Google, Apple, Bing or OpenStreetMap."
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
        />
        <Inline wrap>
          <Button
            label="Use my location"
            variant="tinted"
            size="small"
            icon="locate"
            isLoading={lookup.readPosition.isPending}
            onPress={readPosition}
          />
          {surface === 'phone' && (
            <Button
              label="Find address"
              variant="tinted"
              size="small"
              icon="search"
              isLoading={lookup.findAddress.isPending}
              onPress={findAddress}
            />
          )}
        </Inline>
        <ErrorNotice text={lookup[lastLookup].errorText} />
        {coordinates && (
          <CoordinatesStatus
            coordinates={coordinates}
            timeZone={timeZone ?? program.timeZone}
            radiusM={radiusM}
            accuracyM={found && formatCoordinates(found) === location ? found.accuracyM : null}
            onCorrect={(corrected) => fillLocation({ ...corrected, accuracyM: null })}
          />
        )}
      </Stack>
    </>
  );
}
