import { Body, Controller } from '@nestjs/common';
import type {
  BodyOf,
  NotificationSettings,
  SiteNotification,
} from '@noonwatt/core/contract';
import { type Caller, CurrentUser, Handles } from '../http/index.ts';
import { NotificationsService } from './notifications.service.ts';

@Controller()
export class NotificationsController {
  constructor(private readonly notifications: NotificationsService) {}

  @Handles('listNotifications')
  list(@CurrentUser() user: Caller): Promise<SiteNotification[]> {
    return this.notifications.list(user.id);
  }

  @Handles('markNotificationsRead')
  markRead(
    @CurrentUser() user: Caller,
    @Body() body: BodyOf<'markNotificationsRead'>,
  ): Promise<void> {
    return this.notifications.markRead(user.id, body.upTo);
  }

  @Handles('getNotificationSettings')
  settings(@CurrentUser() user: Caller): Promise<NotificationSettings> {
    return this.notifications.settings(user.id);
  }

  @Handles('updateNotificationSettings')
  choose(
    @CurrentUser() user: Caller,
    @Body() body: BodyOf<'updateNotificationSettings'>,
  ): Promise<NotificationSettings> {
    return this.notifications.choose(user.id, body);
  }
}
