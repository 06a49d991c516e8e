import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { GUTTER, SPACE } from '../constants/theme';

const GAPS = { ...SPACE, none: 0, gutter: GUTTER };

interface Props extends ViewProps {
  gap?: keyof typeof GAPS;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({
  gap = 'sm',
  align,
  justify,
  grow,
  style,
  ...props
}: Props): ReactNode {
  const layout: ViewStyle = {
    gap: GAPS[gap],
    alignItems: align,
    justifyContent: justify,
    flex: grow ? 1 : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

export function Row({
  wrap,
  style,
  ...props
}: Props & { wrap?: boolean }): ReactNode {
  const layout: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <Column align="center" style={[layout, style]} {...props} />;
}
