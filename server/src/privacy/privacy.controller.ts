import { Controller, Query, type StreamableFile } from '@nestjs/common';
import type { OwnedSite, QueryOf } from '@noonwatt/core/contract';
import { type Caller, csvReply, CurrentUser, Handles } from '../http/index.ts';
import { AccountEraser } from './account-eraser.ts';
import { DataExport } from './data-export.ts';

@Controller()
export class PrivacyController {
  constructor(
    private readonly data: DataExport,
    private readonly eraser: AccountEraser,
  ) {}

  @Handles('exportMyData')
  async export(
    @CurrentUser() user: Caller,
    @Query() { siteId }: QueryOf<'exportMyData'>,
  ): Promise<StreamableFile> {
    return csvReply('noonwatt-data.csv', await this.data.rows(user.id, siteId));
  }

  @Handles('previewAccountDeletion')
  previewDeletion(@CurrentUser() user: Caller): Promise<OwnedSite[]> {
    return this.eraser.ownedSites(user.id);
  }

  @Handles('deleteAccount')
  delete(@CurrentUser() user: Caller): Promise<void> {
    return this.eraser.delete(user);
  }
}
