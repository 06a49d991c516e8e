import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { MIN_TOUCH } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { colorOf, type TextTone } from './Text';
import { Touchable } from './Touchable';

interface Props extends PropsWithChildren {
  icon: IconName;
  /** Spoken, not shown. */
  label: string;
  onPress: () => unknown;
  tone?: TextTone;
  disabled?: boolean;
  isPending?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'text',
  disabled,
  isPending,
  children,
}: Props): ReactNode {
  const color = colorOf(useTheme(), tone);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      onPress={onPress}
      disabled={disabled || isPending}
      style={styles.button}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon name={icon} color={color} />
      )}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH,
    height: MIN_TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
