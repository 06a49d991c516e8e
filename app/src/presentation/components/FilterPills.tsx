import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER, GUTTER, MIN_TOUCH, SPACE } from '../constants/theme';
import { themedStyles } from '../hooks/useTheme';
import type { ChoiceValue, ChooserProps } from './choice';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One of many, on as many lines as it takes. */
export function FilterPills<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
  disabled,
}: ChooserProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            disabled={disabled || option.disabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.pill, isChosen && styles.chosen]}>
              <Text variant="label" tone={isChosen ? 'inverse' : 'text'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  target: { minHeight: MIN_TOUCH, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minWidth: MIN_TOUCH,
    alignItems: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
