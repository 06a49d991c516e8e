import { Body, Controller, Param } from '@nestjs/common';
import type { Tariff, TariffTerms } from '@noonwatt/core/contract';
import { CurrentSite, Handles, type MemberSite } from '../http/index.ts';
import { TariffsService } from './tariffs.service.ts';

@Controller()
export class TariffsController {
  constructor(private readonly tariffs: TariffsService) {}

  @Handles('listTariffs')
  list(@CurrentSite() site: MemberSite): Promise<Tariff[]> {
    return this.tariffs.list(site.id);
  }

  @Handles('addTariff')
  add(
    @CurrentSite() site: MemberSite,
    @Body() terms: TariffTerms,
  ): Promise<Tariff> {
    return this.tariffs.save(site.id, terms);
  }

  @Handles('replaceTariff')
  replace(
    @CurrentSite() site: MemberSite,
    @Param('tariffId') tariffId: string,
    @Body() terms: TariffTerms,
  ): Promise<Tariff> {
    return this.tariffs.save(site.id, terms, tariffId);
  }

  @Handles('deleteTariff')
  delete(
    @CurrentSite() site: MemberSite,
    @Param('tariffId') tariffId: string,
  ): Promise<void> {
    return this.tariffs.delete(site.id, tariffId);
  }
}
