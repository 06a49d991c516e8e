import type { TariffKind, TariffTerms } from '@noonwatt/core/contract';
import {
  formatDate,
  formatDateRange,
  type Formats,
  formatWeekdays,
} from '@noonwatt/core/format';
import { addDays } from '@noonwatt/core/time';
import type { IconName } from '../../components';

interface KindWords {
  label: string;
  detail: string;
  icon: IconName;
}

export const TARIFF_KINDS: Record<TariffKind, KindWords> = {
  fixed: {
    label: 'Fixed',
    detail: 'One price, day and night.',
    icon: 'equal',
  },
  time_of_use: {
    label: 'Time of use',
    detail: 'Set hours have their own price, such as a night rate.',
    icon: 'clock-outline',
  },
  dynamic: {
    label: 'Dynamic',
    detail: 'Follows the day-ahead market: its price × a factor + a surcharge.',
    icon: 'chart-timeline-variant',
  },
};

const FEWEST_DECIMALS = 2;
const MOST_DECIMALS = 6;

/** A price with every decimal that was typed, as a contract states it. */
export function exactPrice(price: number, format: Formats): string {
  const [, decimals = ''] = price.toFixed(MOST_DECIMALS).split('.');
  const typed = decimals.replace(/0+$/, '').length;
  return format.money(price, Math.max(FEWEST_DECIMALS, typed));
}

/** When a tariff applies, given the one that follows it. */
export function validityOf(tariff: TariffTerms, next?: TariffTerms): string {
  const first = tariff.validFrom;
  const last = next?.validFrom && addDays(next.validFrom, -1);
  if (first && last) return formatDateRange(first, last);
  if (first) return `From ${formatDate(first)}`;
  return last ? `Until ${formatDate(last)}` : 'All your history';
}

interface Term {
  label: string;
  detail?: string;
  value: string;
  note?: string;
}

export function termsInWords(tariff: TariffTerms, format: Formats): Term[] {
  const terms = pricesInWords(tariff, format);
  if (!tariff.standingCharge) return terms;
  const value = `${exactPrice(tariff.standingCharge, format)} a day`;
  return [...terms, { label: 'Standing charge', value }];
}

function pricesInWords(tariff: TariffTerms, format: Formats): Term[] {
  const perKwh = (price: number): string => `${exactPrice(price, format)}/kWh`;
  if (tariff.kind === 'dynamic') {
    const formula = (
      label: string,
      factor: number,
      surcharge: number,
    ): Term => ({
      label,
      value: `Market × ${format.number(factor, MOST_DECIMALS)}`,
      ...(surcharge !== 0 && {
        note: `${surcharge < 0 ? '−' : '+'} ${perKwh(Math.abs(surcharge))}`,
      }),
    });
    const { importFactor, importSurcharge, exportFactor, exportSurcharge } =
      tariff;
    return [
      { label: 'Price zone', value: tariff.zone },
      formula('Import', importFactor, importSurcharge),
      formula('Export', exportFactor, exportSurcharge),
    ];
  }
  const bands = tariff.kind === 'time_of_use' ? tariff.bands : [];
  const termsOf = (
    label: string,
    field: 'importPrice' | 'exportPrice',
  ): Term[] => [
    { label, value: perKwh(tariff[field]) },
    ...bands.flatMap(({ days, startTime, endTime, [field]: price }) => {
      if (price == null) return [];
      const hours =
        startTime === endTime ? 'all day' : `${startTime}–${endTime}`;
      return {
        label: `${label} ${hours}`,
        detail: formatWeekdays(days),
        value: perKwh(price),
      };
    }),
  ];
  return [
    ...termsOf('Import', 'importPrice'),
    ...termsOf('Export', 'exportPrice'),
  ];
}
