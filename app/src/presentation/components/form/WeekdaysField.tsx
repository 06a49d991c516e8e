import { WEEK, weekdayName } from '@noonwatt/core/format';
import type { ReactNode } from 'react';
import { CORNER, MIN_TOUCH } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useFormField } from './useFormField';

/** Any days of the week, as numbers from 0 for Sunday. */
export function WeekdaysField({ name, label, hint }: FieldProps): ReactNode {
  const styles = useStyles();
  const { value: days = [], error, onChange } = useFormField<number[]>(name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row role="group" aria-label={label} gap="xs">
        {WEEK.map(day => {
          const isChosen = days.includes(day);
          const others = days.filter(other => other !== day);
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-label={weekdayName(day, 'long')}
              aria-checked={isChosen}
              onPress={() =>
                onChange(isChosen ? others : [...others, day].sort())
              }
              style={[styles.day, isChosen && styles.chosen]}
            >
              <Text variant="label" tone={isChosen ? 'inverse' : 'neutral'}>
                {weekdayName(day, 'short').slice(0, 2)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  day: {
    flex: 1,
    minHeight: MIN_TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.md,
    backgroundColor: tones.neutral.tint,
  },
  chosen: { backgroundColor: colors.primary },
}));
