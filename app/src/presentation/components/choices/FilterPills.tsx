import type { ReactNode } from 'react';
import { CORNER, GUTTER, MIN_TOUCH, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import type { ChoiceValue, ChooserProps } from './choice';
import { RadioGroup } from './RadioGroup';

/** One of many, on as many lines as it takes. */
export function FilterPills<Value extends ChoiceValue>(
  props: ChooserProps<Value>,
): ReactNode {
  return (
    <RadioGroup
      {...props}
      styles={useStyles()}
      tone="text"
      chosenTone="inverse"
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  target: { minHeight: MIN_TOUCH, maxWidth: '100%', justifyContent: 'center' },
  face: {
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
