import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER, SPACE, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A state, in a word or two. */
export function Pill({ label, tone = 'neutral', icon }: Props): ReactNode {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} size="sm" tone={tone} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: SPACE.sm + 2,
    paddingVertical: SPACE.xs - 1,
    borderRadius: CORNER.pill,
  },
});
