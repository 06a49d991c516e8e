import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GUTTER, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Card } from './Card';
import { Icon, type IconName } from '../Icon';
import { IconBadge } from '../IconBadge';
import { Column, Row } from '../Layout';
import { RiseOnChange } from './RiseOnChange';
import { Detail, Text } from '../Text';

interface Props extends PropsWithChildren {
  icon: IconName;
  /** A flow's colour. */
  color?: string;
  label: string;
  value: string;
  detail?: string;
  /** Greys it, for a figure that is no longer current. */
  isStale?: boolean;
  onPress?: () => unknown;
}

/** Set in smaller type, which leaves a narrow tile room for the figure. */
const UNIT = /([ /]k?Wh?)$/;
/** It grows with the text size, until a tile has a row to itself. */
const LEAST_WIDTH = 120;

/** One figure on a card. Tiles go in a `TileGrid`. */
export function Tile({
  icon,
  color,
  label,
  value,
  detail,
  isStale,
  onPress,
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const minWidth = LEAST_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
  const [figure, unit] = value.split(UNIT);
  return (
    <Card
      role={onPress ? 'button' : 'group'}
      aria-label={[label, value, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.tile, { minWidth }]}
    >
      <Row gap="none">
        <Row grow wrap gap="xs">
          <IconBadge
            icon={icon}
            size="xs"
            color={isStale ? colors.outline : color}
          />
          <Text variant="label" tone="muted" style={styles.shrinking}>
            {label}
          </Text>
        </Row>
        {onPress && <Icon name="chevron-right" size="sm" />}
      </Row>
      <Column gap="none" style={styles.words}>
        <RiseOnChange value={value}>
          <Row wrap gap="none" align="baseline">
            <Text
              variant="title"
              tone={isStale ? 'muted' : 'text'}
              style={styles.shrinking}
            >
              {figure}
            </Text>
            {unit ? (
              <Text variant="label" tone="muted">
                {unit}
              </Text>
            ) : null}
          </Row>
        </RiseOnChange>
        <Detail>{detail}</Detail>
      </Column>
      {children}
    </Card>
  );
}

/** Two tiles a row; an odd last one takes the whole width. */
export function TileGrid({ children }: PropsWithChildren): ReactNode {
  return (
    <Row wrap gap="gutter" align="stretch">
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', gap: SPACE.xs, padding: GUTTER },
  shrinking: { flexShrink: 1 },
  words: { flexGrow: 1 },
});
