import { type DynamicModule, Module } from '@nestjs/common';
import { APP_FILTER, APP_GUARD } from '@nestjs/core';
import { BackgroundThread } from './background/background-thread.ts';
import type { Clock } from './clock/clock.ts';
import { CommonModule } from './common.module.ts';
import { FEATURE_MODULES } from './feature-modules.ts';
import { HealthController } from './health/health.controller.ts';
import { AccessGuard } from './http/access.guard.ts';
import { ErrorFilter } from './http/error.filter.ts';
import { MailModule } from './mail/mail.module.ts';
import { Settings } from './settings/settings.ts';

@Module({
  imports: [...FEATURE_MODULES, MailModule],
  controllers: [HealthController],
  providers: [
    BackgroundThread,
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_FILTER, useClass: ErrorFilter },
  ],
})
export class ServerModule {
  static forRoot(settings: Settings, clock: Clock): DynamicModule {
    return {
      module: ServerModule,
      global: true,
      imports: [CommonModule.forRoot(settings, clock)],
      providers: [{ provide: Settings, useValue: settings }],
      exports: [Settings],
    };
  }
}
