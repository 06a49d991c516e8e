import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { GatewayFleet } from './gateway-fleet.ts';
import { GatewayEntity } from './gateway.entity.ts';
import { Pairing } from './pairing.ts';

@Module({
  imports: [TypeOrmModule.forFeature([GatewayEntity])],
  providers: [GatewayFleet, Pairing],
  exports: [Pairing],
})
export class GatewaysModule {}
