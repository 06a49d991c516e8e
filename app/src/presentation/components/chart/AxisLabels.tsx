import { memo, type ReactNode } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';
import { SPACE, TYPE } from '../../constants/theme';
import { useSite } from '../../hooks/useSite';
import { Text, type TextTone } from '../Text';
import { type ChartLayout, labelWidth, type PlacedLabel } from './chart-layout';
import type { ValueScale } from './chart-scales';

/** The room that the labels take round the plot. */
export const AXIS_ROOM = { top: 26, bottom: 22, side: 34 };

const LABEL_BOX = 120;
const HALF_LINE = TYPE.caption.lineHeight / 2;

interface LabelProps {
  text: string;
  top: number;
  /** Of a box that is `LABEL_BOX` wide. */
  left: number;
  align?: TextStyle['textAlign'];
  tone?: TextTone;
}

// Most labels stay as they are from one period to the next.
const Label = memo(function AxisLabel({
  text,
  top,
  left,
  align = 'center',
  tone = 'muted',
}: LabelProps): ReactNode {
  return (
    <Text
      variant="caption"
      tone={tone}
      align={align}
      maxFontSizeMultiplier={1.15}
      style={[styles.label, { top, left }]}
    >
      {text}
    </Text>
  );
});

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
  const isLeft = side === 'left';
  return (
    <>
      <Label
        text={scale.unit}
        top={-AXIS_ROOM.top}
        left={isLeft ? -AXIS_ROOM.side : width + AXIS_ROOM.side - LABEL_BOX}
        align={side}
      />
      {scale.ticks.map(({ y, value }, index) => (
        <Label
          key={index}
          text={format.number(value, 3)}
          top={y - HALF_LINE}
          left={isLeft ? -SPACE.xs - LABEL_BOX : width + SPACE.xs}
          align={isLeft ? 'right' : 'left'}
        />
      ))}
    </>
  );
}

/** Lies over the plot, and writes outside it. */
export const AxisLabels = memo(function ChartAxisLabels({
  layout,
}: {
  layout: ChartLayout;
}): ReactNode {
  const { width, height, scale, secondScale, ticks, markers } = layout;
  // A marker's name stays between the two units that head the axes.
  const keptInside = ({ x, label }: PlacedLabel): number => {
    const margin = labelWidth(label) / 2 + SPACE.md;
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
          top={height + SPACE.xs + 2}
          left={x - LABEL_BOX / 2}
        />
      ))}
      {markers.map((marker, index) => (
        <Label
          key={index}
          tone="text"
          text={marker.label}
          top={-2 * HALF_LINE - 2}
          left={keptInside(marker) - LABEL_BOX / 2}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  label: { position: 'absolute', width: LABEL_BOX },
});
