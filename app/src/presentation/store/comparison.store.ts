import { type Both, queryOf } from '@noonwatt/core/comparison';
import { formatPeriod } from '@noonwatt/core/format';
import type { Period } from '@noonwatt/core/time';
import { shareCsv } from './api';
import { RemoteStore } from './remote/remote-store';

export const comparisonStore = new RemoteStore('getComparison');

export function shareComparison(
  siteId: string,
  periods: Both<Period>,
): Promise<void> {
  const query = queryOf(periods);
  const title = `${formatPeriod(periods.period)} against ${formatPeriod(periods.base)}`;
  return shareCsv('exportComparison', { siteId, query }, title);
}
