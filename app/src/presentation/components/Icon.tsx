import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';
import { ICON } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { colorOf, type TextTone } from './Text';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: keyof typeof ICON;
  tone?: TextTone;
  /** A flow's or a device's colour, in place of a tone. */
  color?: string;
}

/** Decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({
  name,
  size = 'md',
  tone = 'muted',
  color,
}: Props): ReactNode {
  const theme = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={ICON[size]}
      color={color ?? colorOf(theme, tone)}
    />
  );
}
