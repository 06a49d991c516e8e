export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };
/** Between the parts of a row, and between tiles. */
export const GUTTER = 12;
export const CORNER = { sm: 6, md: 12, lg: 16, xl: 24, pill: 999 };
export const ICON = { sm: 18, md: 24, lg: 32, xl: 48 };
export const MIN_TOUCH = 44;

/** For text that a library draws, and would set in a typeface of its own. */
export const TYPEFACE = { fontFamily: 'System' };

export const TYPE = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: '700' },
  headline: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  detail: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 11, lineHeight: 15, fontWeight: '500' },
} as const;

export type Tone = 'neutral' | 'primary' | 'good' | 'warning' | 'bad';
export type FlowName =
  'solar' | 'import' | 'export' | 'battery' | 'car' | 'consumption';

export interface Theme {
  isDark: boolean;
  colors: Record<keyof typeof LIGHT_COLORS, string>;
  /** `text` is readable on `tint`, on a card and on the page. */
  tones: Record<Tone, { text: string; tint: string; solid: string }>;
  /** For marks and icons; too bright for text. */
  flows: Record<FlowName, string>;
  /** Tells devices apart in a chart, and is no flow's colour. */
  devicePalette: readonly string[];
  shadow: string;
}

export const SUN = '#F59E0B';

/** The flows' colours, lightened to stand out on the hero. */
export const HERO_FLOWS: Record<FlowName, string> = {
  solar: '#FBBF24',
  import: '#93C5FD',
  export: '#D8B4FE',
  battery: '#34D399',
  car: '#22D3EE',
  consumption: '#FFFFFF',
};

const LIGHT_COLORS = {
  page: '#F1F5F9',
  card: '#FFFFFF',
  border: '#E2E8F0',
  /** The edge of a control, and marks that stand for "everything else". */
  outline: '#8492A6',
  text: '#0F172A',
  muted: '#526077',
  /** The fill of buttons and of what is chosen. */
  primary: '#1E40AF',
  hero: '#1E40AF',
  danger: '#DC2626',
  /** On `primary`, `hero` and `danger`. */
  inverse: '#FFFFFF',
  inverseMuted: '#DBEAFE',
  /** The hero, while what it says is not current. */
  heroStale: '#475569',
  scrim: '#02061799',
};

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  tones: {
    neutral: { text: '#475569', tint: '#E8EDF4', solid: '#64748B' },
    primary: { text: '#1E40AF', tint: '#EFF6FF', solid: '#2563EB' },
    good: { text: '#046C4E', tint: '#D1FAE5', solid: '#10B981' },
    warning: { text: '#92400E', tint: '#FEF3C7', solid: SUN },
    bad: { text: '#B91C1C', tint: '#FEE2E2', solid: '#EF4444' },
  },
  flows: {
    solar: SUN,
    import: '#3B82F6',
    export: '#8B5CF6',
    battery: '#10B981',
    car: '#06B6D4',
    consumption: LIGHT_COLORS.text,
  },
  devicePalette: [
    '#E11D48',
    '#4F46E5',
    '#65A30D',
    '#EA580C',
    '#C026D3',
    '#0F766E',
    '#A16207',
    '#F472B6',
  ],
  shadow: '0 1px 4px #0F172A14',
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    ...LIGHT_COLORS,
    page: '#0F172A',
    card: '#1E293B',
    border: '#334155',
    outline: '#6B7C95',
    text: '#F1F5F9',
    muted: '#A8B5C8',
    primary: '#2563EB',
    heroStale: '#334155',
  },
  tones: {
    neutral: { text: '#CBD5E1', tint: '#2B394E', solid: '#94A3B8' },
    primary: { text: '#93C5FD', tint: '#1E3A5F', solid: '#3B82F6' },
    good: { text: '#6EE7B7', tint: '#0B3F35', solid: '#10B981' },
    warning: { text: '#FCD34D', tint: '#43310F', solid: SUN },
    bad: { text: '#FCA5A5', tint: '#4C1D24', solid: '#EF4444' },
  },
  flows: { ...LIGHT_THEME.flows, export: '#A78BFA', consumption: '#F1F5F9' },
  devicePalette: [
    '#FB7185',
    '#818CF8',
    '#A3E635',
    '#FB923C',
    '#E879F9',
    '#5EEAD4',
    '#D6B370',
    '#FBCFE8',
  ],
  shadow: '0 1px 4px #00000040',
};

/** A six-digit hex colour, see-through. */
export function withOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
