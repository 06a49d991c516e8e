import type { Readable } from 'node:stream';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import {
  type Place,
  type QueryOf,
  type ReplyOf,
  siteErrors,
} from '@noonwatt/core/contract';
import { In, Repository } from 'typeorm';
import { readGeoNames } from './geonames-file.ts';
import { normalisePostcode, PostcodeEntity } from './postcode.entity.ts';

const ROWS_AN_INSERT = 2000;
const countryNames = new Intl.DisplayNames('en', { type: 'region' });

/** Hops from country to country in the index, where DISTINCT would read it all. */
const LIST_COUNTRIES = `
  WITH RECURSIVE countries (code) AS (
    SELECT min(country) FROM postcodes
    UNION ALL
    SELECT (SELECT min(country) FROM postcodes WHERE country > code)
    FROM countries WHERE code IS NOT NULL)
  SELECT code FROM countries WHERE code IS NOT NULL`;

@Injectable()
export class PostcodesService {
  constructor(
    @InjectRepository(PostcodeEntity)
    private readonly postcodes: Repository<PostcodeEntity>,
  ) {}

  async listCountries(): Promise<ReplyOf<'listPostcodeCountries'>> {
    const rows = await this.postcodes.query<{ code: string }[]>(LIST_COUNTRIES);
    return rows
      .map(({ code }) => ({ code, name: countryNames.of(code) ?? code }))
      .sort((a, b) => a.name.localeCompare(b.name));
  }

  async find({ country, postcode }: QueryOf<'findPostcode'>): Promise<Place> {
    // For some countries GeoNames has only a postcode's first part, like SW1A.
    for (const spelling of [postcode, ...postcode.split(/[\s-]/, 1)]) {
      const place = await this.postcodes.findOneBy({
        country,
        postcode: normalisePostcode(spelling),
      });
      if (place) return { name: place.name, lat: place.lat, lon: place.lon };
    }
    throw siteErrors.postcodeUnknown();
  }

  /** Replaces the postcodes of each country in the file, or changes nothing. */
  async import(
    file: Readable,
  ): Promise<{ count: number; countries: string[] }> {
    const rows = await readGeoNames(file);
    const countries = [...new Set(rows.map(({ country }) => country))];
    await this.postcodes.manager.transaction(async manager => {
      await manager.delete(PostcodeEntity, { country: In(countries) });
      for (let at = 0; at < rows.length; at += ROWS_AN_INSERT) {
        await manager.insert(
          PostcodeEntity,
          rows.slice(at, at + ROWS_AN_INSERT),
        );
      }
    });
    return { count: rows.length, countries };
  }
}
