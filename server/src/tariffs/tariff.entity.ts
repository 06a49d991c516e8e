import type { TariffTerms } from '@noonwatt/core/contract';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('tariffs')
export class TariffEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') siteId!: string;

  /** One document, because each kind of tariff has fields of its own. */
  @Column('jsonb') terms!: TariffTerms;
}
