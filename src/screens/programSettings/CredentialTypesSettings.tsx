import type { ReactElement } from 'react';

import { describeValidity } from '@domain/program/settingsText';
import { type CredentialType, MAX_TYPE_COUNT } from '@domain/schemas/program';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ErrorNotice, Hint } from '@/components/Notice';
import { Row } from '@/components/Row';
import { RowList } from '@/components/RowList';
import { Screen } from '@/components/Screen';
import { useMember } from '@/contexts/MemberContext';
import { useAppNavigation } from '@/navigation/params';

import { useSettingRemoval } from './useSettingRemoval';

export function CredentialTypesSettings(): ReactElement {
  const { credentialTypes } = useMember().program;
  const navigation = useAppNavigation();
  const { removeItem, errorText } = useSettingRemoval();
  const isFull = credentialTypes.length >= MAX_TYPE_COUNT;
  const addAction = isFull
    ? undefined
    : { label: 'Add a credential type', onPress: () => navigation.navigate('CredentialTypeForm') };

  function removeType({ name }: CredentialType): Promise<void> {
    return removeItem({
      name,
      effectText:
        'Students won’t be asked for it. Cards that they already added stay in their wallets.',
      settings: { credentialTypes: credentialTypes.filter((type) => type.name !== name) },
    });
  }

  return (
    <Screen title="Credential types" addAction={addAction} scroll={false}>
      <RowList
        items={[
          ...credentialTypes.filter(({ required }) => required),
          ...credentialTypes.filter(({ required }) => !required),
        ]}
        getKey={({ name }) => name}
        getSectionTitle={({ required }) => (required ? 'Required' : 'Optional')}
        header={errorText && <ErrorNotice text={errorText} />}
        footer={
          isFull && (
            <Hint
              icon="information-circle-outline"
              text={`A program holds up to ${MAX_TYPE_COUNT} types. Remove one to add another.`}
            />
          )
        }
        renderRow={(type) => (
          <Row
            icon="card"
            tone={type.required ? 'success' : 'neutral'}
            title={type.name}
            subtitle={describeValidity(type)}
            onPress={() => navigation.navigate('CredentialTypeForm', { typeName: type.name })}
            action={
              <IconButton
                icon="trash-outline"
                label={`Remove ${type.name}`}
                size={20}
                color="secondary"
                onPress={() => removeType(type)}
              />
            }
          />
        )}
        empty={
          <EmptyState
            icon="wallet"
            tone="success"
            title="No credential types yet"
            message="List the cards and records that your sites ask students for."
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
