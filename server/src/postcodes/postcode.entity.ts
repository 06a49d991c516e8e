import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('postcodes')
export class PostcodeEntity {
  @PrimaryColumn('text') country!: string;

  /** As `normalisePostcode` spells it. */
  @PrimaryColumn('text') postcode!: string;

  @Column('text') name!: string;
  @Column('double precision') lat!: number;
  @Column('double precision') lon!: number;
}

export function normalisePostcode(postcode: string): string {
  return postcode.replace(/[\s-]/g, '').toUpperCase();
}
