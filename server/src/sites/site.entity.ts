import type { OptimisationMode, SiteType } from '@noonwatt/core/contract';
import type { Instant, TimeZone } from '@noonwatt/core/time';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn, instantOf } from '../database/columns.ts';

/**
 * Lock a site's row `FOR NO KEY UPDATE`, never `FOR UPDATE`: that would hold up
 * every insert that refers to the site, its gateway's messages included.
 */
@Entity('sites')
export class SiteEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('text') name!: string;
  @Column('text') type!: SiteType;
  @Column('double precision') lat!: number;
  @Column('double precision') lon!: number;
  @Column('double precision') pvKwp!: number;
  @Column('double precision') tilt!: number;
  @Column('double precision') azimuth!: number;
  @Column('text') timezone!: TimeZone;
  @Column('text') currency!: string;
  @Column('text') optimisationMode!: OptimisationMode;
  @Column('boolean') hasSolar!: boolean;
  @Column('boolean') hasBattery!: boolean;
  @Column('boolean') hasCharger!: boolean;
  @InstantColumn() createdAt!: Instant;
}

/** Selects a `SiteEntity` from `sites` in plain SQL. */
export const SITE_COLUMNS = `
  sites.id, sites.name, sites.type, sites.lat, sites.lon,
  sites.pv_kwp AS "pvKwp", sites.tilt, sites.azimuth,
  sites.timezone, sites.currency,
  sites.optimisation_mode AS "optimisationMode",
  sites.has_solar AS "hasSolar",
  sites.has_battery AS "hasBattery",
  sites.has_charger AS "hasCharger",
  ${instantOf('sites.created_at')} AS "createdAt"`;
