import { Module } from '@nestjs/common';
import { SitesModule } from '../sites/sites.module.ts';
import { AccountEraser } from './account-eraser.ts';
import { PrivacyController } from './privacy.controller.ts';

@Module({
  imports: [SitesModule],
  controllers: [PrivacyController],
  providers: [AccountEraser],
})
export class PrivacyModule {}
