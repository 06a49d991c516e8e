import type {
  TariffBand,
  TariffKind,
  TariffTerms,
} from '@noonwatt/core/contract';
import type { LocalDate } from '@noonwatt/core/time';

/** The fields of every kind at once, so that changing kind loses nothing typed. */
export interface TariffFormValues extends Record<string, unknown> {
  kind: TariffKind;
  hasStart: boolean;
  validFrom: LocalDate;
  zone?: string;
}

export const NEW_BAND: Partial<TariffBand> = {
  days: [0, 1, 2, 3, 4, 5, 6],
  startTime: '22:00',
  endTime: '07:00',
};

const BLANK = {
  kind: 'fixed',
  bands: [NEW_BAND],
  importFactor: 1,
  exportFactor: 1,
} as const;

export function valuesForEditing(
  tariff: TariffTerms,
  today: LocalDate,
): TariffFormValues {
  const { validFrom } = tariff;
  const start = { hasStart: validFrom !== null, validFrom: validFrom ?? today };
  return { ...BLANK, ...tariff, ...start };
}

/** The first tariff covers all history. A later one starts today, as a copy. */
export function valuesForAdding(
  latest: TariffTerms | undefined,
  today: LocalDate,
): TariffFormValues {
  const start = { hasStart: latest !== undefined, validFrom: today };
  return { ...BLANK, ...latest, ...start };
}

export function termsFrom(values: TariffFormValues): unknown {
  return { ...values, validFrom: values.hasStart ? values.validFrom : null };
}
