import type { SiteNotification } from '@noonwatt/core/contract';
import { type ReactNode, useEffect, useState } from 'react';
import { Empty, IconButton, Loaded, RowGroup, Screen } from '../../components';
import { useAppNavigation, useIsVisible, useRemote } from '../../hooks';
import {
  markNotificationsRead,
  notificationsStore,
} from '../../store/notifications.store';
import { NotificationRow } from './NotificationRow';

/** Marks what is shown as read, and gives the ids that were new on this visit. */
function useNewlySeen(shown: SiteNotification[] | undefined): string[] {
  const [seen, setSeen] = useState<string[]>([]);
  const isVisible = useIsVisible();
  useEffect(() => {
    const unread = shown?.filter(({ read }) => !read) ?? [];
    const [newest] = unread;
    if (!newest || !isVisible) return;
    setSeen(earlier => [...earlier, ...unread.map(({ id }) => id)]);
    // If this fails they stay unread, and the next visit tries again.
    markNotificationsRead(newest.createdAt).catch(() => undefined);
  }, [shown, isVisible]);
  return seen;
}

export function NotificationsScreen(): ReactNode {
  const { navigate } = useAppNavigation();
  const notifications = useRemote(notificationsStore, {});
  const newlySeen = useNewlySeen(notifications.data);
  return (
    <Screen
      title="Notifications"
      updatedAt={notifications.updatedAt}
      actions={
        <IconButton
          icon="tune-variant"
          label="Notification settings"
          onPress={() => navigate('MailSettings')}
        />
      }
    >
      <Loaded remote={notifications}>
        {list =>
          list.length === 0 ? (
            <Empty
              icon="bell-check-outline"
              title="Nothing to report"
              message="News of your installation, your car and your tickets appears here."
            />
          ) : (
            <RowGroup>
              {list.map(notification => (
                <NotificationRow
                  key={notification.id}
                  notification={notification}
                  isNew={newlySeen.includes(notification.id)}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
    </Screen>
  );
}
