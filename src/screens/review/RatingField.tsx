import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { type Rating, RATING_LABELS } from '@domain/schemas/evaluations';

import { FieldFrame, type FieldProps } from '@/components/form/FieldFrame';
import { Icon } from '@/components/Icon';
import { Grid, Inline } from '@/components/Layout';
import { RATING_TONES } from '@/components/recordBadges';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook, useColors } from '@/theme/useTheme';

const ALL_RATINGS: readonly Rating[] = [1, 2, 3, 4];

interface RatingOptionProps {
  rating: Rating;
  isSelected: boolean;
  onPress: () => void;
}

function RatingOption({ rating, isSelected, onPress }: RatingOptionProps): ReactElement {
  const styles = useStyles();
  const tone = RATING_TONES[rating];
  const { text, tint } = useColors().tones[tone];
  const selectedStyle = {
    borderColor: text,
    backgroundColor: tint,
    boxShadow: `0 0 0 1px ${text}`,
  };
  return (
    <Touchable
      role="radio"
      label={`${rating} ${RATING_LABELS[rating]}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && selectedStyle]}
    >
      <Inline justify="space-between">
        <Text variant="heading" color={isSelected ? tone : 'title'}>
          {rating}
        </Text>
        {isSelected && <Icon name="checkmark-circle" color={tone} />}
      </Inline>
      <Text variant="label" color={isSelected ? tone : 'text'}>
        {RATING_LABELS[rating]}
      </Text>
    </Touchable>
  );
}

/** Holds a rating or null. Pressing the selected option clears an optional rating. */
export function RatingField<Values extends FieldValues, Output>({
  control,
  name,
  ratings = ALL_RATINGS,
  ...labels
}: FieldProps<Values, Output> & { ratings?: readonly Rating[] }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...labels} errorText={fieldState.error?.message}>
      <View role="radiogroup" aria-label={labels.label}>
        <Grid minColumnWidth={120} maxColumnCount={2}>
          {ratings.map((rating) => (
            <RatingOption
              key={rating}
              rating={rating}
              isSelected={field.value === rating}
              onPress={() =>
                field.onChange(labels.isOptional && field.value === rating ? null : rating)
              }
            />
          ))}
        </Grid>
      </View>
    </FieldFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    flexGrow: 1,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm + 2,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
