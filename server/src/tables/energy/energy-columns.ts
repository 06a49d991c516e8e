import {
  EXPORT_COLUMNS,
  parseDeviceHeading,
  textUpTo,
} from '@noonwatt/core/contract';
import { type FileDevice, type Flow, FLOWS } from '@noonwatt/core/energy';
import { capitalise } from '@noonwatt/core/format';
import {
  findColumn,
  type Header,
  keyOf,
  missingColumn,
} from '../csv/header.ts';
import { FileError, quoted } from '../file-error.ts';
import type { ValueColumn } from '../layout.ts';
import type { EnergyLayout, EnergyUnit } from './energy-layouts.ts';

/** The largest value of each column of our export that does not hold energy. */
const NOTE_LIMITS = {
  batterySoc: 100,
  measuredSeconds: 1e9,
  stepSeconds: 1e9,
};
const NOTES = ['batterySoc', 'measuredSeconds', 'stepSeconds'] as const;

export type Series = Flow | 'chargerWh' | (typeof NOTES)[number];

export interface EnergyColumn extends ValueColumn {
  holds: Series | Omit<FileDevice, 'wh'>;
  /** Notes have none. */
  unit?: EnergyUnit;
}

/** A day of a 400 MW plant. */
const MAX_ROW_WH = 1e10;
/** Our export names a device that nobody has added by its gateway's key. */
const MAX_DEVICE_NAME_LENGTH = 64;
const NAME_AND_UNIT = /^(.{1,200}?)[\s_([]{1,3}(k?)wh[)\]]?$/i;
const SPEAKS_OF_ENERGY = /wh(?![a-z])/i;

/** What each column of a header holds; none if it is not in this layout. */
export function energyColumnsIn(
  header: Header,
  layout: EnergyLayout,
): EnergyColumn[] {
  if (layout.flows) {
    return FLOWS.flatMap(flow => declaredColumns(header, layout, flow));
  }
  const columns = header.headings.flatMap(
    (_, place) => selfDescribedColumn(header, place) ?? [],
  );
  checkDistinct(columns, header);
  if (columns.length === 0) return [];
  const notes = noteColumns(header);
  // In our export any flow may have been worked out from consumption.
  if (notes.length === NOTES.length) {
    for (const column of columns) column.min = -column.max;
  }
  return [...columns, ...notes];
}

function energyColumn(
  place: number,
  holds: EnergyColumn['holds'],
  unit: EnergyUnit,
): EnergyColumn {
  const max = unit === 'kWh' ? MAX_ROW_WH / 1000 : MAX_ROW_WH;
  // Consumption is worked out from meters that disagree a little.
  return { place, holds, unit, max, min: holds === 'consumptionWh' ? -max : 0 };
}

function declaredColumns(
  header: Header,
  { flows, register, unit }: EnergyLayout,
  flow: Flow,
): EnergyColumn[] {
  const parts = flows?.[flow] ?? [];
  if (register) {
    const column = energyColumn(findColumn(header, register.value), flow, unit);
    return parts.map(part => ({ ...column, register: part.split('|') }));
  }
  const places = parts.map(part => findColumn(header, part.split('|')));
  if (places.every(place => place < 0)) return [];
  const missing = parts[places.indexOf(-1)];
  if (missing) throw missingColumn(missing, header);
  return places.map(place => energyColumn(place, flow, unit));
}

/** `solar_wh` and `ev_kwh` are the site's own; `dryer_wh` is a device. */
function selfDescribedColumn(
  header: Header,
  place: number,
): EnergyColumn | undefined {
  const heading = header.headings[place] ?? '';
  const exported = parseDeviceHeading(
    heading.replace(/^[^:]*/, kind => kind.replaceAll(' ', '_')),
  );
  if (exported) {
    const name = deviceName(exported.name, header);
    return energyColumn(place, { ...exported, name }, 'Wh');
  }

  const [, words, kilo] = NAME_AND_UNIT.exec(heading.normalize('NFKC')) ?? [];
  if (!words) {
    if (!SPEAKS_OF_ENERGY.test(heading)) return undefined;
    throw new FileError(
      `the column ${quoted(heading)} is not understood. Name it like import_wh or import_kwh, or remove it.`,
      header.line,
    );
  }
  const unit = kilo ? 'kWh' : 'Wh';
  const series = [...FLOWS, 'chargerWh' as const].find(
    name => keyOf(EXPORT_COLUMNS[name]) === keyOf(`${words} Wh`),
  );
  if (series) return energyColumn(place, series, unit);

  const name = deviceName(capitalise(words.replaceAll('_', ' ')), header);
  const isHeatPump = keyOf(name).includes('heatpump');
  const kind = isHeatPump ? 'heat_pump' : 'appliance_meter';
  return energyColumn(place, { name, kind }, unit);
}

function deviceName(written: string, { line }: Header): string {
  if (written.includes('\ufffd')) {
    throw new FileError(
      `${quoted(written)} is not UTF-8 text. Save the file as “CSV UTF-8”.`,
      line,
    );
  }
  const name = textUpTo(MAX_DEVICE_NAME_LENGTH).safeParse(written.normalize());
  if (name.success) return name.data;
  throw new FileError(
    `${quoted(written)} cannot be a device's name. ${name.error.issues[0]?.message}.`,
    line,
  );
}

function noteColumns(header: Header): EnergyColumn[] {
  return NOTES.flatMap(holds => {
    const place = findColumn(header, [EXPORT_COLUMNS[holds]]);
    return place < 0 ? [] : { place, holds, min: 0, max: NOTE_LIMITS[holds] };
  });
}

/** Two devices may share a name, but a site has each of its own series once. */
function checkDistinct(columns: EnergyColumn[], header: Header): void {
  const second = columns.find(
    (column, index) =>
      columns.findIndex(({ holds }) => holds === column.holds) < index,
  );
  if (second) {
    throw new FileError(
      `${quoted(header.headings[second.place] ?? '')} repeats an earlier column. Keep one of them.`,
      header.line,
    );
  }
}
