import { EXPORT_COLUMNS } from '@noonwatt/core/contract';
import type { Flow } from '@noonwatt/core/energy';
import { DAY, HOUR, QUARTER_HOUR } from '@noonwatt/core/time';
import type { Layout } from '../layout.ts';

/** `W` is the mean power over a row. */
export type EnergyUnit = 'Wh' | 'kWh' | 'W';

export interface EnergyLayout extends Layout {
  /**
   * The headings, or the registers, that add up to each flow; `|` parts the
   * names that one of them goes by. Without this, headings describe themselves.
   */
  flows?: Partial<Record<Flow, string[]>>;
  unit: EnergyUnit;
  /** The publisher writes zeros throughout a row that it did not measure. */
  outagesAsZeros?: true;
}

const ENEDIS = {
  name: 'Enedis',
  stamp: ['Horodate'],
  marks: 'end',
  zone: 'Europe/Paris',
  usualStep: 2 * QUARTER_HOUR,
  longestStep: HOUR,
  unit: 'W',
} satisfies EnergyLayout;

/** The first that fits a header is taken. */
export const ENERGY_LAYOUTS: EnergyLayout[] = [
  {
    name: 'Plain CSV',
    stamp: ['start_utc'],
    end: ['end_utc'],
    marks: 'start',
    zone: 'UTC',
    usualStep: QUARTER_HOUR,
    written: { separator: ',', decimalMark: '.' },
    unit: 'Wh',
  },
  {
    name: 'Noonwatt',
    stamp: [EXPORT_COLUMNS.start],
    end: [EXPORT_COLUMNS.end],
    marks: 'start',
    usualStep: QUARTER_HOUR,
    written: { separator: ',', decimalMark: '.' },
    unit: 'Wh',
  },
  {
    name: 'Fluvius',
    stamp: ['Van datum', 'From (date)'],
    stampTime: ['Van tijdstip', 'From (time)'],
    end: ['Tot datum', 'Until (date)'],
    endTime: ['Tot tijdstip', 'Until (time)'],
    marks: 'start',
    zone: 'Europe/Brussels',
    usualStep: QUARTER_HOUR,
    written: { separator: ';', decimalMark: ',', dayFirst: true },
    register: { column: ['Register'], value: ['Volume'] },
    constant: { column: ['Eenheid', 'Unit'], text: 'kWh' },
    unit: 'kWh',
    flows: {
      importWh: ['Afname Dag|Offtake Day', 'Afname Nacht|Offtake Night'],
      exportWh: [
        'Injectie Dag|Injection Day',
        'Injectie Nacht|Injection Night',
      ],
    },
  },
  {
    name: 'HomeWizard',
    stamp: ['time'],
    marks: 'reading',
    usualStep: QUARTER_HOUR,
    written: { separator: ',', decimalMark: '.' },
    unit: 'kWh',
    flows: {
      importWh: ['Import T1 kWh', 'Import T2 kWh'],
      exportWh: ['Export T1 kWh', 'Export T2 kWh'],
    },
  },
  {
    name: 'Enphase',
    stamp: ['Date/Time'],
    marks: 'start',
    usualStep: QUARTER_HOUR,
    unit: 'Wh',
    outagesAsZeros: true,
    flows: {
      solarWh: ['Energy Produced (Wh)'],
      consumptionWh: ['Energy Consumed (Wh)'],
      exportWh: ['Exported to Grid (Wh)'],
      importWh: ['Imported from Grid (Wh)'],
      batteryChargeWh: ['Stored in AC Batteries (Wh)'],
      batteryDischargeWh: ['Discharged from AC Batteries (Wh)'],
    },
  },
  { ...ENEDIS, preamble: /\bProduction\b/i, flows: { exportWh: ['Valeur'] } },
  { ...ENEDIS, flows: { importWh: ['Valeur'] } },
  {
    name: 'Tesla',
    stamp: ['Date time'],
    marks: 'day',
    usualStep: DAY,
    written: { separator: ',', decimalMark: '.' },
    unit: 'kWh',
    flows: {
      consumptionWh: ['Home (kWh)'],
      batteryDischargeWh: ['From Powerwall (kWh)'],
      solarWh: ['Solar Energy (kWh)'],
      importWh: ['From Grid (kWh)'],
      exportWh: ['To Grid (kWh)'],
    },
  },
  {
    name: 'SolarEdge',
    stamp: ['Time'],
    marks: 'start',
    usualStep: DAY,
    unit: 'Wh',
    flows: {
      solarWh: ['Energie (Wh)'],
      importWh: ['ZählerBezugs-Zähler E (Wh)'],
      exportWh: ['ZählerEinspeise-Zähler E (Wh)'],
    },
  },
  {
    name: 'Octopus Energy',
    stamp: ['interval_start'],
    end: ['interval_end'],
    marks: 'start',
    zone: 'Europe/London',
    usualStep: 2 * QUARTER_HOUR,
    written: { separator: ',', decimalMark: '.' },
    unit: 'kWh',
    flows: { importWh: ['consumption'] },
  },
];
