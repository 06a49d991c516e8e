import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, type Tone } from '../../constants/theme';
import { Button, type Offer } from '../Button';
import type { IconName } from '../Icon';
import { IconBadge } from '../IconBadge';
import { Column } from '../Layout';
import { Text } from '../Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Offer;
}

/** Stands where there is nothing to show, and says what to do next. */
export function Empty({
  icon,
  tone,
  title,
  message,
  action,
}: Props): ReactNode {
  return (
    <Column gap="md" align="center" justify="center" style={styles.empty}>
      <IconBadge icon={icon} tone={tone} size="lg" />
      <Column gap="xs" style={styles.words}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.lg,
  },
  words: { alignSelf: 'stretch' },
});
