import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from '../Icon';
import { IconBadge } from '../IconBadge';
import { Column, Row } from '../Layout';
import { Detail, Text } from '../Text';
import { Touchable } from '../Touchable';

export interface RowContentProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Of the icon; `bad` also colours the title. */
  tone?: Tone;
  /** A flow's or a device's colour for the icon. */
  color?: string;
  /** A short text at the end. */
  value?: string;
  /** Something at the end that cannot be tapped, such as a pill. */
  trailing?: ReactNode;
}

export function RowContent({
  title,
  detail,
  icon,
  tone,
  color,
  value,
  trailing,
}: RowContentProps): ReactNode {
  return (
    <Row gap="gutter" style={styles.content}>
      {icon && (
        <IconBadge
          icon={icon}
          tone={tone}
          color={color}
          size="sm"
          shape="square"
        />
      )}
      <Column gap="none" grow>
        <Text variant="strong" tone={tone === 'bad' ? 'bad' : 'text'}>
          {title}
        </Text>
        <Detail>{detail}</Detail>
      </Column>
      {value ? (
        <Text tone="muted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </Row>
  );
}

interface Props extends RowContentProps {
  onPress?: () => unknown;
  disabled?: boolean;
  isPending?: boolean;
  /** A toggle or button of its own, beside the row and in place of its arrow. */
  control?: ReactNode;
}

/** A row of a `RowGroup` or a `Card`. */
export function ListRow({
  onPress,
  disabled,
  isPending,
  control,
  ...content
}: Props): ReactNode {
  const { colors } = useTheme();
  const body = (
    <Column grow>
      <RowContent {...content} />
    </Column>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable
          onPress={onPress}
          disabled={disabled || isPending}
          style={styles.target}
        >
          {body}
          {isPending && <ActivityIndicator aria-hidden color={colors.muted} />}
          {!isPending && !control && <Icon name="chevron-right" size="sm" />}
        </Touchable>
      ) : (
        body
      )}
      {control}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 56, paddingVertical: SPACE.sm + 2 },
  value: { maxWidth: '45%' },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
});
