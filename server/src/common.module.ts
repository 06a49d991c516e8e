import { type DynamicModule, Module } from '@nestjs/common';
import { AttemptLimiter } from './attempts/attempt-limiter.ts';
import { Clock } from './clock/clock.ts';
import { DatabaseModule } from './database/database.module.ts';
import { SiteEvents } from './events/site-events.ts';
import { Jobs } from './jobs/jobs.ts';
import { Outbox } from './mail/outbox.ts';
import type { DatabaseSettings } from './settings/settings.ts';

const SERVICES = [AttemptLimiter, Jobs, Outbox, SiteEvents];

/** What every feature may inject, in the server and on the command line alike. */
@Module({ providers: SERVICES, exports: SERVICES })
export class CommonModule {
  static forRoot(settings: DatabaseSettings, clock: Clock): DynamicModule {
    return {
      module: CommonModule,
      global: true,
      imports: [DatabaseModule.forRoot(settings)],
      providers: [{ provide: Clock, useValue: clock }],
      exports: [Clock],
    };
  }
}
