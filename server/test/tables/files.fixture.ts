import { Readable } from 'node:stream';
import { sumKnown } from '@noonwatt/core/energy';
import { MINUTE, toIso } from '@noonwatt/core/time';
import { readEnergyFile, readPriceFile } from '../../src/tables/index.ts';

export const lines = (...all: string[]) => `${all.join('\n')}\n`;

export const streamOf = (content: string | Buffer) =>
  Readable.from([Buffer.from(content)], { objectMode: false });

export const readEnergy = (content: string | Buffer, options = {}) =>
  readEnergyFile(streamOf(content), {
    timezone: 'Europe/Brussels',
    ...options,
  });

export const readPrices = (content: string | Buffer, column?: string) =>
  readPriceFile(streamOf(content), { column });

/** `2026-01-31T23:00 15`: the start in UTC, and the minutes. */
export const intervalName = (start: number, end: number) =>
  `${toIso(start).slice(0, 16)} ${(end - start) / MINUTE}`;

/** A flow's value by `intervalName`. */
export async function rowsOf(content: string, flow = 'importWh', options = {}) {
  const { starts, ends, flows } = (await readEnergy(content, options)).readings;
  return Object.fromEntries(
    [...starts].map((start, row) => [
      intervalName(start, ends[row]),
      flows[flow][row],
    ]),
  );
}

export async function totalsOf(content: string | Buffer) {
  const { starts, ends, flows, devices } = (await readEnergy(content)).readings;
  const series = [
    ...Object.entries(flows),
    ...devices.map(({ name, wh }) => [name, wh]),
  ];
  return {
    period: intervalName(starts[0], ends.at(-1)),
    ...Object.fromEntries(series.map(([name, wh]) => [name, sumKnown(wh)])),
  };
}

export const FLUVIUS_HEADER =
  'Van datum;Van tijdstip;Tot datum;Tot tijdstip;EAN;Register;Volume;Eenheid';
export const HOMEWIZARD_HEADER =
  'time,Import T1 kWh,Import T2 kWh,Export T1 kWh,Export T2 kWh,L1 max W';

export const ENERGY_FILES = {
  'Plain CSV': lines(
    'start_utc,import_wh,solar_kwh,heat_pump_wh',
    '2025-01-20T10:00:00Z,1250,0.5,300',
    '2025-01-20T11:00:00Z,750.5,,200',
  ),
  Noonwatt: lines(
    'start,end,import_wh,export_wh,measured_seconds,socket_wh:Boiler',
    '2025-01-20T11:00:00+01:00,2025-01-20T11:15:00+01:00,1200.25,0,900,40',
    '2025-01-20T11:15:00+01:00,2025-01-20T11:30:00+01:00,1.125,7,450,2',
  ),
  Fluvius: lines(
    FLUVIUS_HEADER,
    '20-01-2025;06:45:00;20-01-2025;07:00:00;="5400";Afname Nacht;1,250;kWh',
    '20-01-2025;06:45:00;20-01-2025;07:00:00;="5400";Injectie Nacht;;kWh',
    '20-01-2025;07:00:00;20-01-2025;07:15:00;="5400";Afname Dag;0,105;kWh',
    '20-01-2025;07:00:00;20-01-2025;07:15:00;="5400";Injectie Dag;0,020;kWh',
  ),
  HomeWizard: lines(
    HOMEWIZARD_HEADER,
    '2025-01-20 06:45,4100.250,2000.000,50.000,60.000,-120',
    '2025-01-20 07:00,4100.400,2000.000,50.000,60.000,900',
    '2025-01-20 07:15,4100.400,2000.075,50.000,60.010,310',
  ),
  Enphase: lines(
    'Date/Time,Energy Produced (Wh),Energy Consumed (Wh),Exported to Grid (Wh),Imported from Grid (Wh)',
    '2025-07-20 12:00:00 +0200,900,100,800,0',
    '2025-07-20 12:15:00 +0200,500,-3,503,0',
    'Total,1400,97,1303,0',
  ),
  Enedis: lines(
    'Identifiant PRM;Type de donnees;Grandeur metier;Unite',
    '0000;Courbe de charge;Consommation;W',
    'Horodate;Valeur',
    '2025-01-20T00:30:00+01:00;400',
    '2025-01-20T01:00:00+01:00;1000',
  ),
  Tesla: lines(
    'Date time,Home (kWh),From Powerwall (kWh),Solar Energy (kWh),From Grid (kWh),To Grid (kWh)',
    '2025-10-25T01:00:00+02:00,20.5,4.0,9.0,12.5,1.0',
    '2025-10-26T01:00:00+02:00,10.0,1.5,3.0,7.0,0.0',
  ),
  SolarEdge: lines(
    'Time,Energie (Wh),ZählerBezugs-Zähler E (Wh),ZählerEinspeise-Zähler E (Wh)',
    '29.03.2025,"15000","4000","9000"',
    '30.03.2025,"5000","6000","1000"',
  ),
  'Octopus Energy': lines(
    'consumption,interval_start,interval_end',
    '1.005,2025-07-20T00:30:00+01:00,2025-07-20T01:00:00+01:00',
    '0.2,2025-07-20T00:00:00+01:00,2025-07-20T00:30:00+01:00',
  ),
};

export function a44Series({
  from = '2025-05-01T22:00Z',
  to = '2025-05-01T23:00Z',
  step = 'PT15M',
  points = { 1: 50 },
  extra = '',
}) {
  return lines(
    `<TimeSeries>${extra}<currency_Unit.name>EUR</currency_Unit.name><Period>`,
    `<timeInterval><start>${from}</start><end>${to}</end></timeInterval>`,
    `<resolution>${step}</resolution>`,
    ...Object.entries(points).map(
      ([position, amount]) =>
        `<Point><position>${position}</position><price.amount>${amount}</price.amount></Point>`,
    ),
    '</Period></TimeSeries>',
  );
}

export const a44Document = (...series: string[]) =>
  `<Publication_MarketDocument xmlns="urn:example"><type>A44</type>\n${series.join('')}</Publication_MarketDocument>`;
