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
/** As in B-9000. */
const COUNTRY_PREFIX = /^[A-Z]{1,2}-/i;
const countryNames = new Intl.DisplayNames('en', { type: 'region' });

/** Hops from country to country in the index, where DISTINCT would read it all. */
const LIST_COUNTRIES = `
  WITH RECURSIVE countries (code) AS (
    SELECT min(country) FROM postcodes
    UNION ALL
    SELECT (SELECT min(country) FROM postcodes WHERE country > code)
    FROM countries WHERE code IS NOT NULL)
  SELECT code FROM countries WHERE code IS NOT NULL`;

/**
 * What a typed postcode may be stored as, best first. For some countries GeoNames
 * has only the first part: SW1A of SW1A 1AA, and 1012 of 1012 AB.
 */
function lookupKeys(typed: string): Set<string> {
  const postcode = typed.replace(COUNTRY_PREFIX, '');
  const lacksItsSpace = /^\w*[A-Z]\w*$/i.test(postcode);
  const firstParts = lacksItsSpace
    ? [postcode.slice(0, -3), postcode.slice(0, -2)]
    : postcode.split(/[\s-]/, 1);
  return new Set([typed, postcode, ...firstParts].map(normalisePostcode));
}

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
    for (const key of lookupKeys(postcode)) {
      const place = await this.postcodes.findOneBy({ country, postcode: key });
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
