import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, type Tone, withOpacity } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';

const SIDES = { xs: 28, sm: 36, md: 44, lg: 72 };
const TINT_OPACITY = 0.14;

interface Props {
  icon: IconName;
  tone?: Tone;
  /** A flow's or a device's colour, in place of a tone. */
  color?: string;
  size?: keyof typeof SIDES;
  shape?: 'round' | 'square';
}

/** An icon on a tint of its own colour. */
export function IconBadge({
  icon,
  tone = 'primary',
  color,
  size = 'md',
  shape = 'round',
}: Props): ReactNode {
  const { text, solid } = useTheme().tones[tone];
  const look = {
    width: SIDES[size],
    height: SIDES[size],
    borderRadius: shape === 'round' ? CORNER.pill : CORNER.md,
    backgroundColor: withOpacity(color ?? solid, TINT_OPACITY),
  };
  return (
    <View style={[styles.badge, look]}>
      <Icon
        name={icon}
        size={size === 'xs' ? 'sm' : size}
        color={color ?? text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
