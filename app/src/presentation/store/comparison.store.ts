import { type Both, queryOf } from '@noonwatt/core/comparison';
import type { OverlayStep } from '@noonwatt/core/contract';
import { formatPeriod } from '@noonwatt/core/format';
import type { Period } from '@noonwatt/core/time';
import { shareCsv } from './api';
import { RemoteStore } from './remote/remote-store';

export const comparisonStore = new RemoteStore('getComparison');

export function shareComparison(
  siteId: string,
  periods: Both<Period>,
  step?: OverlayStep,
): Promise<void> {
  const query = queryOf(periods, step);
  const title = `${formatPeriod(periods.period)} against ${formatPeriod(periods.base)}`;
  return shareCsv('exportComparison', { siteId, query }, title);
}
