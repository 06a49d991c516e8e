import type { Meanings } from './convention.ts';

const NO_VALUE = /^(?:|[-–—]|n\/[ae]|nan?|null)$/i;
const WHOLE = /^-?\d{1,15}$/;
/** Only three digits after a point could be thousands. */
const CLEAR_DECIMAL = /^-?\d+\.(?!\d{3}$)\d+$/;
const WITH_UNIT = /^(.*\d)\s?(k?wh?)$/i;
const WITH_POINT =
  /^[-+]?(?:\d*|[1-9]\d{0,2}([, '’])\d{3}(?:\1\d{3})*(?!e))(?:\.\d+)?(?:e[-+]?\d+)?$/i;
const WITH_COMMA =
  /^[-+]?(?:\d*|[1-9]\d{0,2}([. '’])\d{3}(?:\1\d{3})*(?!e))(?:,\d+)?(?:e[-+]?\d+)?$/i;

export function holdsNoValue(text: string): boolean {
  return NO_VALUE.test(text);
}

/** Drops a unit typed beside a number, if it is the one in the column's heading. */
export function withoutUnit(text: string, heading: string): string {
  const [, number = '', unit = ''] = WITH_UNIT.exec(text) ?? [];
  const words = heading.toLowerCase().split(/[^a-z]+/);
  return unit && words.includes(unit.toLowerCase()) ? number : text;
}

/** The number with a decimal point, and with a decimal comma. */
export function meaningsOfNumber(text: string): Meanings {
  if (WHOLE.test(text)) return [Number(text), Number(text)];
  if (CLEAR_DECIMAL.test(text)) return [Number(text), NaN];
  const plain = /^[\d.,]+$/.test(text)
    ? text
    : text.normalize('NFKC').replace('−', '-');
  return [
    WITH_POINT.test(plain) ? Number(plain.replace(/[, '’]/g, '')) : NaN,
    WITH_COMMA.test(plain)
      ? Number(plain.replace(/[. '’]/g, '').replace(',', '.'))
      : NaN,
  ];
}
