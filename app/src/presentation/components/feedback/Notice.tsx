import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER, GUTTER, type Tone, withOpacity } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { Offer } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { TextLink } from '../TextLink';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  primary: 'information-outline',
  good: 'check-circle-outline',
  warning: 'alert-outline',
  bad: 'alert-circle-outline',
};

export interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Offer;
}

export function Notice({
  tone = 'primary',
  icon,
  title,
  message,
  action,
  children,
}: PropsWithChildren<NoticeProps>): ReactNode {
  const { tint, solid } = useTheme().tones[tone];
  const look = { backgroundColor: tint, borderColor: withOpacity(solid, 0.25) };
  return (
    <Row
      role={tone === 'bad' ? 'alert' : 'status'}
      gap="gutter"
      align="flex-start"
      style={[styles.notice, look]}
    >
      <Icon name={icon ?? ICONS[tone]} tone={tone} />
      <Column grow style={styles.words}>
        <Column gap="none">
          {title ? (
            <Text variant="strong" tone={tone}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="detail" tone={tone}>
              {message}
            </Text>
          ) : null}
        </Column>
        {action && <TextLink {...action} tone={tone} />}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: GUTTER, borderRadius: CORNER.md, borderWidth: 1 },
  words: { alignSelf: 'center' },
});
