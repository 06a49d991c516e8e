import type { ReactNode } from 'react';
import { CORNER, MIN_TOUCH, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import type { ChoiceValue, ChooserProps } from './choice';
import { RadioGroup } from './RadioGroup';

/** One of two to four, side by side. */
export function Segmented<Value extends ChoiceValue>(
  props: ChooserProps<Value>,
): ReactNode {
  return (
    <RadioGroup
      {...props}
      styles={useStyles()}
      tone="neutral"
      chosenTone="text"
    />
  );
}

const INSET = 3;

const useStyles = themedStyles(({ colors, tones, shadow, isDark }) => ({
  group: {
    flexDirection: 'row',
    borderRadius: CORNER.md,
    backgroundColor: isDark ? tones.neutral.tint : colors.border,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH, padding: INSET },
  face: {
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
