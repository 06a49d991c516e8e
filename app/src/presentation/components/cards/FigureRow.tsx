import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER } from '../../constants/theme';
import { Column, Row } from '../Layout';
import { Detail, Text, type TextTone } from '../Text';

interface Props {
  label: string;
  value: string;
  /** Under the label. */
  detail?: string;
  /** Under the value, such as a change. */
  note?: string;
  tone?: TextTone;
  noteTone?: TextTone;
  /** A dot that ties the row to a series of a chart. */
  color?: string;
  isTotal?: boolean;
}

/** A name and its figure. Stack them in a `Card`. */
export function FigureRow({
  label,
  value,
  detail,
  note,
  tone,
  noteTone = 'muted',
  color,
  isTotal,
}: Props): ReactNode {
  return (
    <Row
      accessible
      role="group"
      aria-label={[label, value, note, detail].filter(Boolean).join(', ')}
      align="flex-start"
    >
      {color ? <View style={[styles.dot, { backgroundColor: color }]} /> : null}
      <Column gap="none" grow>
        <Text variant={isTotal ? 'strong' : 'body'}>{label}</Text>
        <Detail>{detail}</Detail>
      </Column>
      <Column gap="none" style={styles.figures}>
        <Text
          variant={isTotal ? 'heading' : 'strong'}
          tone={tone}
          align="right"
          style={styles.digits}
        >
          {value}
        </Text>
        {note ? (
          <Text variant="detail" tone={noteTone} align="right">
            {note}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: CORNER.pill },
  figures: { maxWidth: '55%' },
  digits: { fontVariant: ['tabular-nums'] },
});
