import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER, MIN_TOUCH, SPACE } from '../constants/theme';
import { themedStyles } from '../hooks/useTheme';
import type { ChoiceValue, ChooserProps } from './choice';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One of two to four, side by side. */
export function Segmented<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
  disabled,
}: ChooserProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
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
            <View style={[styles.segment, isChosen && styles.chosen]}>
              <Text
                variant="label"
                tone={isChosen ? 'text' : 'neutral'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const INSET = 3;

const useStyles = themedStyles(({ colors, tones, shadow, isDark }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: CORNER.md,
    backgroundColor: isDark ? tones.neutral.tint : colors.border,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH, padding: INSET },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: CORNER.md - INSET,
  },
  chosen: {
    backgroundColor: isDark ? colors.primary : colors.card,
    boxShadow: shadow,
  },
}));
