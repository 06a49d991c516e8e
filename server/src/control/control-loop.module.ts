import { Module } from '@nestjs/common';
import { CommandsModule } from '../commands/commands.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { ControlLoop } from './control-loop.ts';
import { EffectsWriter } from './effects-writer.ts';
import { MessageFeed } from './message-feed.ts';
import { Snapshots } from './snapshots.ts';

/** The part of control that planning builds on. Features import `ControlModule`. */
@Module({
  imports: [CommandsModule, NotificationsModule],
  providers: [ControlLoop, EffectsWriter, MessageFeed, Snapshots],
  exports: [ControlLoop, Snapshots],
})
export class ControlLoopModule {}
