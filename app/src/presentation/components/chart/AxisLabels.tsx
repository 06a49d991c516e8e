import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';
import { SPACE, TYPE } from '../../constants/theme';
import { useSite } from '../../hooks/useSite';
import { Text } from '../Text';
import { type ChartLayout, labelWidth, type PlacedLabel } from './chart-layout';
import type { ValueScale } from './chart-scales';

/** The room that the labels take round the plot. */
export const AXIS_ROOM = { top: 26, bottom: 22, side: 34 };

const LABEL_BOX = 120;
const HALF_LINE = TYPE.caption.lineHeight / 2;

function Label({
  text,
  style,
  isStrong,
}: {
  text: string;
  style: TextStyle;
  isStrong?: boolean;
}): ReactNode {
  return (
    <Text
      variant="caption"
      tone={isStrong ? 'text' : 'muted'}
      maxFontSizeMultiplier={1.15}
      style={[styles.label, style]}
    >
      {text}
    </Text>
  );
}

function ValueLabels({
  scale,
  side,
  width,
}: {
  scale: ValueScale;
  side: 'left' | 'right';
  width: number;
}): ReactNode {
  const { format } = useSite();
  const facing = side === 'left' ? 'right' : 'left';
  return (
    <>
      <Label
        text={scale.unit}
        style={{
          top: -AXIS_ROOM.top,
          [side]: -AXIS_ROOM.side,
          textAlign: side,
        }}
      />
      {scale.ticks.map(({ y, value }, index) => (
        <Label
          key={index}
          text={format.number(value, 3)}
          style={{
            top: y - HALF_LINE,
            [facing]: width + SPACE.xs,
            textAlign: facing,
          }}
        />
      ))}
    </>
  );
}

/** Lies over the plot, and writes outside it. */
export function AxisLabels({ layout }: { layout: ChartLayout }): ReactNode {
  const { width, height, scale, secondScale, ticks, markers } = layout;
  // A marker's name stays between the two units that head the axes.
  const keptInside = ({ x, label }: PlacedLabel): number => {
    const margin = labelWidth(label) / 2 + SPACE.sm;
    return Math.min(Math.max(x, margin), width - margin);
  };

  return (
    <View aria-hidden style={styles.layer}>
      <ValueLabels scale={scale} side="left" width={width} />
      {secondScale && (
        <ValueLabels scale={secondScale} side="right" width={width} />
      )}
      {ticks.map(({ x, label }, index) => (
        <Label
          key={index}
          text={label}
          style={{ top: height + SPACE.xs + 2, left: x - LABEL_BOX / 2 }}
        />
      ))}
      {markers.map((marker, index) => (
        <Label
          key={index}
          isStrong
          text={marker.label}
          style={{
            top: -2 * HALF_LINE - 2,
            left: keptInside(marker) - LABEL_BOX / 2,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  label: { position: 'absolute', width: LABEL_BOX, textAlign: 'center' },
});
