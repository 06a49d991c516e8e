import { Injectable } from '@nestjs/common';
import type { QueryOf } from '@noonwatt/core/contract';
import {
  checkDeviceValues,
  exportHeader,
  type ExportRow,
  exportRows,
  isGap,
  planExport,
  type RecordedDevice,
  type Timeline,
} from '@noonwatt/core/history';
import { Clock } from '../../clock/clock.ts';
import { DayCache } from '../record/day-cache.ts';
import type { RecordSite } from '../record/stretch.ts';
import { ReadingsService } from './readings.service.ts';
import { RecordReader } from './record-reader.ts';

@Injectable()
export class ExportService {
  constructor(
    private readonly readings: ReadingsService,
    private readonly reader: RecordReader,
    private readonly days: DayCache,
    private readonly clock: Clock,
  ) {}

  /** The header and rows, read as they are taken. A refusal comes before any. */
  async rows(
    site: RecordSite,
    query: QueryOf<'exportReadings'>,
  ): Promise<AsyncIterable<ExportRow>> {
    const spans = await this.days.recordedSpans(site.id);
    const { dates, timelines } = planExport(
      query,
      spans,
      site.timezone,
      this.clock.now(),
    );
    const recorded = await this.days.loadNames(site.id, dates);
    const devices = (await this.reader.devices(site.id)).filter(({ id }) =>
      recorded.has(id),
    );
    for (const { edges } of timelines) {
      checkDeviceValues(devices, edges.length - 1);
    }
    return this.stream(
      site.id,
      timelines,
      devices,
      query.resolution === 'quarter',
    );
  }

  /** With `trimmed`, the file starts at its first reading and ends at its last. */
  private async *stream(
    siteId: string,
    timelines: Iterable<Timeline>,
    devices: RecordedDevice[],
    trimmed: boolean,
  ): AsyncGenerator<ExportRow> {
    yield exportHeader(devices);
    let gap: ExportRow[] | undefined;
    for (const timeline of timelines) {
      const totals = await this.readings.totals(siteId, timeline, true);
      for (const row of exportRows(totals, devices)) {
        if (trimmed && isGap(row)) {
          gap?.push(row);
          continue;
        }
        if (gap?.length) yield* gap;
        gap = [];
        yield row;
      }
    }
  }
}
