import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Column, Row } from './Layout';
import { Settle } from './Settle';
import { Text } from './Text';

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
  return (
    <Card
      role={onPress ? 'button' : 'group'}
      aria-label={[label, value, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.tile}
    >
      <Row justify="space-between">
        <IconBadge
          icon={icon}
          size="sm"
          color={isStale ? colors.outline : color}
        />
        {onPress && <Icon name="chevron-right" size="sm" />}
      </Row>
      <Column gap="none" style={styles.words}>
        <Text variant="label" tone="muted">
          {label}
        </Text>
        <Settle on={value}>
          <Text variant="title" tone={isStale ? 'muted' : 'text'}>
            {value}
          </Text>
        </Settle>
        {detail ? (
          <Text variant="detail" tone="muted">
            {detail}
          </Text>
        ) : null}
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
  tile: { flexGrow: 1, flexBasis: '40%', gap: SPACE.sm },
  words: { flexGrow: 1 },
});
