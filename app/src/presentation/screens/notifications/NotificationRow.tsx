import type {
  NotificationKind,
  SiteNotification,
} from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Column,
  IconBadge,
  type IconName,
  Pill,
  Row,
  Text,
  Touchable,
} from '../../components';
import { GUTTER, type Tone } from '../../constants/theme';
import { useAction, useAppNavigation, useNow, useSite } from '../../hooks';
import { openSiteAt } from '../../store/sites.store';

interface Look {
  icon: IconName;
  tone: Tone;
  opens: 'Dashboard' | 'Charger' | 'Support';
}

const LOOKS: Record<NotificationKind, Look> = {
  offline: { icon: 'lan-disconnect', tone: 'warning', opens: 'Dashboard' },
  back_online: { icon: 'lan-connect', tone: 'good', opens: 'Dashboard' },
  charging_done: {
    icon: 'car-electric-outline',
    tone: 'good',
    opens: 'Charger',
  },
  target_at_risk: {
    icon: 'clock-alert-outline',
    tone: 'warning',
    opens: 'Charger',
  },
  not_plugged_in: {
    icon: 'power-plug-off-outline',
    tone: 'warning',
    opens: 'Charger',
  },
  car_not_drawing: { icon: 'flash-off', tone: 'warning', opens: 'Charger' },
  charger_fault: {
    icon: 'alert-circle-outline',
    tone: 'bad',
    opens: 'Charger',
  },
  ticket_answered: { icon: 'lifebuoy', tone: 'primary', opens: 'Support' },
};

interface Props {
  notification: SiteNotification;
  isNew: boolean;
}

/** Opens the screen that it is about, in the site that it is about. */
export function NotificationRow({ notification, isNew }: Props): ReactNode {
  const { siteId, format } = useSite();
  const { navigate } = useAppNavigation();
  const now = useNow();
  const { kind, title, body, siteName, createdAt } = notification;
  const { icon, tone, opens } = LOOKS[kind];
  const switchSite = useAction(() => openSiteAt(notification.siteId, opens));
  return (
    <Touchable
      onPress={
        notification.siteId === siteId ? () => navigate(opens) : switchSite.run
      }
      style={styles.row}
    >
      <IconBadge icon={icon} tone={tone} size="sm" shape="square" />
      <Column gap="xs" grow>
        <Text variant="strong">{title}</Text>
        <Text variant="detail" numberOfLines={4}>
          {body}
        </Text>
        <Row>
          <Column grow>
            <Text variant="caption" tone="muted">
              {siteName} · {format.ago(createdAt, now)}
            </Text>
          </Column>
          {isNew && <Pill label="New" tone="primary" />}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: GUTTER,
    paddingVertical: GUTTER,
  },
});
