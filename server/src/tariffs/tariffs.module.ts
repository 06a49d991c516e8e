import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { PricesModule } from '../prices/prices.module.ts';
import { MissingPricesWatch } from './missing-prices-watch.ts';
import { SitePricesController } from './site-prices.controller.ts';
import { SitePrices } from './site-prices.ts';
import { TariffEntity } from './tariff.entity.ts';
import { TariffsController } from './tariffs.controller.ts';
import { TariffsService } from './tariffs.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([TariffEntity]), PricesModule],
  controllers: [TariffsController, SitePricesController],
  providers: [TariffsService, SitePrices, MissingPricesWatch],
  exports: [SitePrices],
})
export class TariffsModule {}
