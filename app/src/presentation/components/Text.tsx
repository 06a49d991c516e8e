import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { type Theme, type Tone, TYPE } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

export type TextTone =
  Tone | 'text' | 'muted' | 'inverse' | 'inverseMuted' | 'hero';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: TextTone;
  align?: TextStyle['textAlign'];
}

export function colorOf({ colors, tones }: Theme, tone: TextTone): string {
  switch (tone) {
    case 'text':
    case 'muted':
    case 'hero':
    case 'inverse':
    case 'inverseMuted':
      return colors[tone];
    default:
      return tones[tone].text;
  }
}

/** Keeps a figure on one line with its sign and its unit. */
function unbroken(words: string): string {
  return words
    .replace(/(\d) (?=k?Wh?\b)/g, '$1\u00a0')
    .replace(/−(?=[^\d\s])/g, '−\u2060');
}

export function Text({
  variant = 'body',
  tone = 'text',
  align,
  style,
  children,
  ...props
}: Props): ReactNode {
  const color = colorOf(useTheme(), tone);
  return (
    <NativeText
      style={[TYPE[variant], { color, textAlign: align }, style]}
      {...props}
    >
      {typeof children === 'string' ? unbroken(children) : children}
    </NativeText>
  );
}

/** The small print under a title or a figure. Without words it takes no room. */
export function Detail({ children }: { children?: string }): ReactNode {
  return children ? (
    <Text variant="detail" tone="muted">
      {children}
    </Text>
  ) : null;
}
