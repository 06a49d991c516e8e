import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Icon, Row, Text, Touchable } from '../../../components';
import { CORNER, GUTTER, SPACE } from '../../../constants/theme';
import { themedStyles, useTheme } from '../../../hooks';
import { type Better, toneOfChange } from '../change-words';

const BAR_HEIGHT = 8;

/** A bar from one value to another, on a track that spans `range`. */
interface Span {
  from: number;
  to: number;
  /** Every value on the tracks of this list, so that they share a scale. */
  range: number[];
}

function SpanBar({
  from,
  to,
  range,
  color,
}: Span & { color: string }): ReactNode {
  const styles = useStyles();
  const [lowest = 0, highest = 0] = extent([from, ...range]);
  const percentAt = scaleLinear([lowest, highest], [0, 100]);
  const bar = {
    left: `${percentAt(Math.min(from, to))}%`,
    width: `${Math.abs(percentAt(to) - percentAt(from))}%`,
    backgroundColor: color,
  } as const;
  return (
    <View style={styles.track}>
      <View style={[styles.bar, bar]} />
      <View style={[styles.origin, { left: `${percentAt(from)}%` }]} />
    </View>
  );
}

interface Props {
  title: string;
  detail: string;
  /** With its sign. */
  change: string;
  better?: Better;
  span: Span;
  onPress?: () => void;
}

/** One cause of a change, with a bar that shows its size beside the others. */
export function ChangeRow({
  title,
  detail,
  change,
  better = 'less',
  span,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const tone = toneOfChange(change, better);
  const label = `${title}, ${change}, ${detail}`;
  const content = (
    <>
      <Column gap="none">
        <Row align="flex-start">
          <Column grow>
            <Text variant="strong">{title}</Text>
          </Column>
          <Row gap="none">
            <Text variant="strong" tone={tone}>
              {change}
            </Text>
            {onPress && <Icon name="chevron-right" size="sm" />}
          </Row>
        </Row>
        <Text variant="detail" tone="muted">
          {detail}
        </Text>
      </Column>
      <SpanBar
        {...span}
        color={tones[tone === 'text' ? 'neutral' : tone].solid}
      />
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

/** The line that a list of changes starts from or adds up to. */
export function SumRow({
  title,
  value,
}: {
  title: string;
  value: string;
}): ReactNode {
  return (
    <Row
      accessible
      role="group"
      aria-label={`${title}, ${value}`}
      style={useStyles().row}
    >
      <Column grow>
        <Text variant="strong">{title}</Text>
      </Column>
      <Text variant="heading">{value}</Text>
    </Row>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  row: { paddingVertical: GUTTER, gap: SPACE.sm },
  track: {
    height: BAR_HEIGHT,
    borderRadius: CORNER.pill,
    backgroundColor: tones.neutral.tint,
  },
  bar: { position: 'absolute', height: BAR_HEIGHT, borderRadius: 2 },
  origin: {
    position: 'absolute',
    top: -2,
    bottom: -2,
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.outline,
  },
}));
