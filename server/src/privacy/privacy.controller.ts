import { Controller } from '@nestjs/common';
import type { SoleOwnedSite } from '@noonwatt/core/contract';
import { type Caller, CurrentUser, Handles } from '../http/index.ts';
import { AccountEraser } from './account-eraser.ts';

@Controller()
export class PrivacyController {
  constructor(private readonly eraser: AccountEraser) {}

  @Handles('previewAccountDeletion')
  previewDeletion(@CurrentUser() user: Caller): Promise<SoleOwnedSite[]> {
    return this.eraser.soleOwnedSites(user.id);
  }

  @Handles('deleteAccount')
  delete(@CurrentUser() user: Caller): Promise<void> {
    return this.eraser.delete(user);
  }
}
