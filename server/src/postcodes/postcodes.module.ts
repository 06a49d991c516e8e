import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { PostcodeEntity } from './postcode.entity.ts';
import { PostcodesController } from './postcodes.controller.ts';
import { PostcodesService } from './postcodes.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([PostcodeEntity])],
  controllers: [PostcodesController],
  providers: [PostcodesService],
})
export class PostcodesModule {}
