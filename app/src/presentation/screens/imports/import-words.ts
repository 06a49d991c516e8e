import type { FileSummary, ImportPreview } from '@noonwatt/core/contract';
import { formatDateRange, type Formats } from '@noonwatt/core/format';
import { localDateAt, type TimeZone } from '@noonwatt/core/time';
import type { NoticeProps } from '../../components';

const QUARTER_HOUR_MINUTES = 15;
const STEP_NAMES: Record<number, string> = {
  15: 'quarter-hour',
  30: 'half-hour',
  60: 'hour',
  1440: 'day',
};
const SHORTEST_MONTH_MINUTES = 28 * 1440;

function stepName(minutes: number): string {
  if (minutes >= SHORTEST_MONTH_MINUTES) return 'month';
  return STEP_NAMES[minutes] ?? 'row';
}

export function daysOf(
  { start, end }: Pick<FileSummary, 'start' | 'end'>,
  zone: TimeZone,
): string {
  return formatDateRange(
    localDateAt(Date.parse(start), zone),
    localDateAt(Date.parse(end) - 1, zone),
  );
}

/** `35,040 quarter-hours` */
export function rowsOf(
  { rows, stepMinutes }: ImportPreview,
  format: Formats,
): string {
  const step = stepName(stepMinutes);
  return `${format.number(rows)} ${step}${rows === 1 ? '' : 's'}`;
}

function shareOfPeriod(share: number, format: Formats): string {
  if (share >= 1) return 'all of this period';
  if (share > 0.99) return 'nearly all of this period';
  if (share < 0.01) return 'a little of this period';
  return `${format.percent(Math.round(100 * share))} of this period`;
}

/** What the site already has for the file's time, and what will happen to it. */
export function overlapNotices(
  { gatewayShare, importedShare }: ImportPreview,
  format: Formats,
): NoticeProps[] {
  const notices: NoticeProps[] = [];
  if (gatewayShare > 0) {
    notices.push({
      tone: gatewayShare >= 1 ? 'warning' : 'primary',
      title: `Your gateway measured ${shareOfPeriod(gatewayShare, format)}`,
      message: 'Its readings stay. The file fills only what it missed.',
    });
  }
  if (importedShare > 0) {
    notices.push({
      title: `Earlier imports cover ${shareOfPeriod(importedShare, format)}`,
      message:
        'Where both have a reading, this file counts. Nothing is counted twice.',
    });
  }
  return notices.length > 0
    ? notices
    : [{ tone: 'good', title: 'All of this period is new to your history' }];
}

export function spreadNote({ stepMinutes }: ImportPreview): string | undefined {
  if (stepMinutes <= QUARTER_HOUR_MINUTES) return undefined;
  return `Each ${stepName(stepMinutes)} keeps its exact total. Finer views show it spread evenly.`;
}
