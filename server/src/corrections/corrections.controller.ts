import { Body, Controller, Param } from '@nestjs/common';
import type { BodyOf, Correction } from '@noonwatt/core/contract';
import { CurrentSite, Handles, type MemberSite } from '../http/index.ts';
import { CorrectionsService } from './corrections.service.ts';

@Controller()
export class CorrectionsController {
  constructor(private readonly corrections: CorrectionsService) {}

  @Handles('listCorrections')
  list(@CurrentSite() site: MemberSite): Promise<Correction[]> {
    return this.corrections.list(site.id);
  }

  @Handles('createCorrection')
  create(
    @CurrentSite() site: MemberSite,
    @Body() body: BodyOf<'createCorrection'>,
  ): Promise<Correction> {
    return this.corrections.create(site, body);
  }

  @Handles('undoCorrection')
  undo(
    @CurrentSite() site: MemberSite,
    @Param('correctionId') correctionId: string,
  ): Promise<void> {
    return this.corrections.undo(site.id, correctionId);
  }
}
