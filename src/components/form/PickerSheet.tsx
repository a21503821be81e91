import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';

import { filterBySearch } from '@domain/text';

import { SPACING } from '@/theme/metrics';

import { Button } from '../Button';
import type { Option } from '../Chip';
import { Stack } from '../Layout';
import { Row, RowDivider, type RowProps } from '../Row';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { SearchInput } from './Input';

export type PickerOption = Option & Pick<RowProps, 'subtitle' | 'avatarName' | 'badge'>;

interface PickerSheetProps {
  title: string;
  options: readonly PickerOption[];
  /** Makes each row a checkbox. Without it, a press chooses one option. */
  selectedValues?: readonly string[];
  onPressOption: (value: string) => void;
  onClose: () => void;
  /** Controls under the search box. They receive the options that match the search. */
  renderToolbar?: (matchingOptions: PickerOption[]) => ReactNode;
}

/** A searchable list for choosing among many people, skills or time zones. */
export function PickerSheet({
  title,
  options,
  selectedValues,
  onPressOption,
  onClose,
  renderToolbar,
}: PickerSheetProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const matchingOptions = filterBySearch(
    options,
    searchText,
    ({ label, subtitle }) => `${label} ${subtitle ?? ''}`,
  );
  return (
    <Sheet
      title={title}
      scroll={false}
      onClose={onClose}
      footer={
        selectedValues && <Button label={`Done (${selectedValues.length})`} onPress={onClose} />
      }
    >
      <Stack gap="xs" style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs }}>
        <SearchInput label="Search" value={searchText} onChange={setSearchText} />
        {renderToolbar?.(matchingOptions)}
      </Stack>
      <FlatList
        data={matchingOptions}
        keyExtractor={(option) => option.value}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={RowDivider}
        ListEmptyComponent={
          <View style={{ padding: SPACING.xl }}>
            <Text variant="secondary" align="center">
              {options.length === 0 ? 'There is nothing to choose yet.' : 'Nothing matches.'}
            </Text>
          </View>
        }
        renderItem={({ item: { value, label, ...rowProps } }) => (
          <Row
            {...rowProps}
            title={label}
            isChecked={selectedValues?.includes(value)}
            onPress={() => onPressOption(value)}
          />
        )}
      />
    </Sheet>
  );
}
