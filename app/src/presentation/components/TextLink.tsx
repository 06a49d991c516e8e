import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH, TYPE } from '../constants/theme';
import type { Offer } from './Button';
import { Icon } from './Icon';
import { Text, type TextTone } from './Text';
import { Touchable } from './Touchable';

/** Takes the room of a line of text, with a touch target of full size. */
export function TextLink({
  label,
  tone = 'primary',
  onPress,
  isPending,
}: Offer & { tone?: TextTone }): ReactNode {
  return (
    <Touchable onPress={onPress} disabled={isPending} style={styles.link}>
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-right" size="sm" tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH,
    minWidth: MIN_TOUCH,
    marginVertical: (TYPE.label.lineHeight - MIN_TOUCH) / 2,
  },
  label: { flexShrink: 1 },
});
