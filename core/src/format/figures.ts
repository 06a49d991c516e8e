export type PowerUnit = 'auto' | 'W' | 'kW';

export interface FigureSettings {
  locale: string;
  currency: string;
  /** `auto` is watts below a kilowatt. */
  powerUnit: PowerUnit;
}

/** Null and NaN are unknown, which is shown as a dash and never as zero. */
type Figure = number | null | undefined;
type Formatter = (value: Figure) => string;

export interface FigureFormats {
  /** About three significant digits, or at most `decimals` decimals. */
  number(value: Figure, decimals?: number): string;
  /** From watts: `850 W`, `1.25 kW`. */
  power: Formatter;
  /** From watt-hours: `0.48 kWh`, `12,400 kWh`. Always kWh, so that figures compare at a glance. */
  energy: Formatter;
  /** `€3.10`, or with `decimals` decimals. */
  money(amount: Figure, decimals?: number): string;
  /** A kWh's price with no unit, to a tenth of a cent: `€0.252`. */
  price: Formatter;
  /** `€0.252/kWh`. */
  pricePerKwh: Formatter;
  /** From 0 to 100: `12%`, `0.4%`. */
  percent: Formatter;
  /** A change, as in `signed(1200, format.energy)`: `+1.2 kWh`. */
  signed(value: Figure, format: Formatter): string;
  currencySymbol: string;
}

const UNKNOWN_FIGURE = '–';
const MINUS = '−';
const KILO = 1e3;

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Making an `Intl.NumberFormat` is slow on phones, so each is made once. */
function numberFormat(
  locale: string,
  fewestDecimals?: number,
  mostDecimals?: number,
  currency?: string,
): Intl.NumberFormat {
  const key = `${locale} ${fewestDecimals} ${mostDecimals} ${currency}`;
  const format =
    numberFormats.get(key) ??
    new Intl.NumberFormat(locale, {
      minimumFractionDigits: fewestDecimals,
      maximumFractionDigits: mostDecimals,
      ...(currency && { style: 'currency', currency }),
    });
  numberFormats.set(key, format);
  return format;
}

function decimalsForThreeDigits(size: number): number {
  if (size >= 100) return 0;
  return size >= 10 ? 1 : 2;
}

/** Writes the sign itself, so that nothing rounds to "−0". */
function withSign(
  value: Figure,
  formatSize: (size: number) => string,
  plus = '',
): string {
  if (value == null || !Number.isFinite(value)) return UNKNOWN_FIGURE;
  const text = formatSize(Math.abs(value));
  const sign = value < 0 ? MINUS : plus;
  return sign && text !== formatSize(0) ? sign + text : text;
}

export function figureFormats(settings: FigureSettings): FigureFormats {
  const { locale, currency, powerUnit } = settings;
  const digits = (size: number, most = decimalsForThreeDigits(size)): string =>
    numberFormat(locale, 0, most).format(size);
  const amount = (size: number, fewest?: number, most = fewest): string =>
    numberFormat(locale, fewest, most, currency).format(size);

  const power = (watts: number): string => {
    const isSmall = Math.round(watts) < KILO;
    if (powerUnit === 'W' || (powerUnit === 'auto' && isSmall)) {
      return `${digits(watts, 0)} W`;
    }
    return `${digits(watts / KILO)} kW`;
  };
  const energy = (wh: number): string => `${digits(wh / KILO)} kWh`;

  return {
    number: (value, decimals) =>
      withSign(value, size => digits(size, decimals)),
    power: value => withSign(value, power),
    energy: value => withSign(value, energy),
    money: (value, decimals) => withSign(value, size => amount(size, decimals)),
    price: value => withSign(value, size => amount(size, 2, 3)),
    pricePerKwh: value => withSign(value, size => `${amount(size, 2, 3)}/kWh`),
    percent: value =>
      withSign(value, size => `${digits(size, size < 1 ? 1 : 0)}%`),
    signed: (value, format) => withSign(value, format, '+'),
    currencySymbol: amount(0, 0).replace(digits(0), '').trim(),
  };
}

/** Reads a typed number, with a comma or a point. NaN when it is none. */
export function parseDecimal(text: string): number {
  const plain = text.trim().replace(',', '.').replace(MINUS, '-');
  return /^[-+]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}

/** A number as the user would type it, which `parseDecimal` reads back. */
export function typedDecimal(value: number, locale: string): string {
  const plain = String(Number(value.toFixed(6)));
  const usesComma = numberFormat(locale).format(0.5).includes(',');
  return usesComma ? plain.replace('.', ',') : plain;
}
