import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { CORNER, MIN_TOUCH, SPACE, withOpacity } from '../constants/theme';
import { themedStyles, useTheme } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { colorOf, Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_TONES = {
  primary: 'inverse',
  secondary: 'primary',
  plain: 'primary',
  danger: 'inverse',
  plainDanger: 'bad',
  onHero: 'inverse',
  onHeroSolid: 'hero',
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof LABEL_TONES;
  icon?: IconName;
  disabled?: boolean;
  isPending?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

/** The one thing that a heading, notice or empty state offers. */
export type Offer = Pick<ButtonProps, 'label' | 'onPress' | 'isPending'>;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  isPending,
  grow,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const tone = LABEL_TONES[variant];
  const color = colorOf(useTheme(), tone);
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || isPending}
      aria-busy={isPending}
      style={[styles.button, styles[variant], grow && styles.grow]}
    >
      {isPending && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isPending && <Icon name={icon} size="sm" tone={tone} />}
      <Text variant="strong" tone={tone} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  button: {
    minHeight: MIN_TOUCH + SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.md,
  },
  label: { flexShrink: 1 },
  grow: { flex: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: withOpacity(tones.primary.solid, 0.12) },
  plain: { minHeight: MIN_TOUCH },
  danger: { backgroundColor: colors.danger },
  plainDanger: { minHeight: MIN_TOUCH },
  onHeroSolid: { backgroundColor: colors.inverse },
  onHero: { backgroundColor: withOpacity(colors.inverse, 0.18) },
}));
