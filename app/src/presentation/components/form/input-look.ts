import type { TextStyle, ViewStyle } from 'react-native';
import {
  CORNER,
  GUTTER,
  MIN_TOUCH,
  SPACE,
  type Theme,
  TYPE,
} from '../../constants/theme';

/** The frame of everything that takes a value. */
export function inputBox({ colors }: Theme): ViewStyle & TextStyle {
  return {
    minHeight: MIN_TOUCH + SPACE.xs,
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  };
}

export function inputText({ colors }: Theme): TextStyle {
  return {
    paddingHorizontal: GUTTER,
    fontSize: TYPE.heading.fontSize,
    color: colors.text,
  };
}

/** A thicker edge that does not move the text. */
export function inputRing(color: string): ViewStyle {
  return { borderColor: color, boxShadow: `0 0 0 1px ${color}` };
}
