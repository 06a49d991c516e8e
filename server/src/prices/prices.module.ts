import { Module } from '@nestjs/common';
import { DayAheadPrices } from './day-ahead-prices.ts';
import { PriceAnnouncer } from './price-announcer.ts';

@Module({
  providers: [DayAheadPrices, PriceAnnouncer],
  exports: [DayAheadPrices],
})
export class PricesModule {}
