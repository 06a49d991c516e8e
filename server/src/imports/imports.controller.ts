import { Readable } from 'node:stream';
import {
  Body,
  Controller,
  HttpStatus,
  Param,
  Query,
  Res,
} from '@nestjs/common';
import type { Import, QueryOf, ReplyOf } from '@noonwatt/core/contract';
import type { FastifyReply } from 'fastify';
import {
  type Caller,
  CurrentSite,
  CurrentUser,
  Handles,
  type MemberSite,
} from '../http/index.ts';
import { ImportsService } from './imports.service.ts';
import { UploadBudget } from './upload-budget.ts';

@Controller()
export class ImportsController {
  constructor(
    private readonly imports: ImportsService,
    private readonly budget: UploadBudget,
  ) {}

  @Handles('importFile')
  import(
    @CurrentUser() user: Caller,
    @CurrentSite() site: MemberSite,
    @Query() { preview, fileName }: QueryOf<'importFile'>,
    @Body() upload: Readable,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<ReplyOf<'importFile'>> {
    if (preview) void reply.status(HttpStatus.OK);
    return this.budget.admit<ReplyOf<'importFile'>>(user.id, upload, file =>
      preview
        ? this.imports.preview(site, file)
        : this.imports.import(site, file, fileName ?? null),
    );
  }

  @Handles('listImports')
  list(@CurrentSite() site: MemberSite): Promise<Import[]> {
    return this.imports.list(site.id);
  }

  @Handles('undoImport')
  undo(
    @CurrentSite() site: MemberSite,
    @Param('importId') importId: string,
  ): Promise<void> {
    return this.imports.undo(site, importId);
  }
}
