import assert from 'node:assert';
import { Injectable } from '@nestjs/common';
import {
  type Block,
  mergeRecord,
  overwrite,
  quartersFrom,
  recordByMinute,
  type RecordSources,
  sliceBlock,
  wholeQuartersAround,
  wholeRowsAround,
} from '@noonwatt/core/history';
import type { Interval } from '@noonwatt/core/time';
import { BlockStore, type ReadOptions, type SiteBlock } from './block-store.ts';
import type { Stretch } from './stretch.ts';

export interface MergedStretch extends SiteBlock {
  /** The stretch and the long file rows that it cuts, which a write to it changes. */
  wholeRows: Interval;
}

/** Merges the sources as they are read, so none ever overwrites another. */
@Injectable()
export class MergedRecord {
  constructor(private readonly blocks: BlockStore) {}

  async ofSite(
    siteId: string,
    interval: Interval,
    options: ReadOptions,
  ): Promise<Block> {
    const stretch = { siteId, ...wholeQuartersAround(interval) };
    return only(await this.ofStretches([stretch], options));
  }

  /** Each stretch starts and ends on a quarter-hour. */
  async ofStretches(
    stretches: Stretch[],
    options: ReadOptions,
  ): Promise<MergedStretch[]> {
    const records: MergedStretch[] = [];
    for (const found of await this.blocks.sources(stretches, options)) {
      const record = mergeRecord(await this.withWholeRows(found, options));
      records.push({
        siteId: found.siteId,
        ...sliceBlock(record, found),
        wholeRows: { start: record.start, end: record.end },
      });
    }
    return records;
  }

  async byMinute(
    siteId: string,
    interval: Interval,
    options: ReadOptions,
  ): Promise<{ quarters: Block; minutes: Block }> {
    const stretch = { siteId, ...wholeQuartersAround(interval) };
    const [measured, found] = await Promise.all([
      this.blocks.minutes([stretch], options).then(only),
      this.blocks.sources([stretch], options).then(only),
    ]);
    const sources = await this.withWholeRows(found, options);
    // A roll-up may fall between the two reads, and the two must agree.
    overwrite(sources.gateway, quartersFrom(measured));
    const quarters = sliceBlock(mergeRecord(sources), stretch);
    return { quarters, minutes: recordByMinute(quarters, measured) };
  }

  /** A file's long row is merged whole, or its parts would not add up to it. */
  private async withWholeRows(
    found: RecordSources & Stretch,
    options: ReadOptions,
  ): Promise<RecordSources> {
    const { start, end } = wholeRowsAround(found);
    if (start === found.start && end === found.end) return found;
    const wider = { siteId: found.siteId, start, end };
    return only(await this.blocks.sources([wider], options));
  }
}

function only<Answer>([answer]: Answer[]): Answer {
  assert(answer, 'Every stretch has its answer');
  return answer;
}
