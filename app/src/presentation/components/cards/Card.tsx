import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { CORNER, GUTTER, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Touchable } from '../Touchable';

interface Props extends Pick<
  ViewProps,
  'children' | 'style' | 'aria-label' | 'role' | 'testID'
> {
  onPress?: () => unknown;
}

export function Card({ onPress, style, ...props }: Props): ReactNode {
  const look = [useStyles().card, style];
  return onPress ? (
    <Touchable onPress={onPress} style={look} {...props} />
  ) : (
    <View style={look} {...props} />
  );
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  card: {
    gap: GUTTER,
    padding: SPACE.md,
    borderRadius: CORNER.lg,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
}));
