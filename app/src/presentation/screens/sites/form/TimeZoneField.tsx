import { type TimeZone, timeZoneNames } from '@noonwatt/core/time';
import { type ReactNode, useState } from 'react';
import { Column, FieldFrame, Select, useFormField } from '../../../components';

const regionOf = (zone: TimeZone): string => zone.replace(/\/.*/, '');
const cityOf = (zone: TimeZone): string =>
  zone.replace(/.*\//, '').replaceAll('_', ' ');

/** The form's `timezone`, picked as a region and a city: one list would hold 400. */
export function TimeZoneField({ saved }: { saved: TimeZone }): ReactNode {
  const { value = saved, onChange } = useFormField<TimeZone>('timezone');
  const [zones] = useState(() => [...new Set([saved, ...timeZoneNames()])]);
  const zonesIn = (region: string): TimeZone[] =>
    zones.filter(zone => regionOf(zone) === region);
  const regions = [...new Set(zones.map(regionOf))].sort();
  const cities = zonesIn(regionOf(value))
    .map(zone => ({ value: zone, label: cityOf(zone) }))
    .sort((a, b) => a.label.localeCompare(b.label));

  return (
    <FieldFrame
      label="Time zone"
      hint="Follows the location, unless you change it here."
    >
      <Column>
        <Select
          label="Time zone, region"
          options={regions.map(region => ({ value: region, label: region }))}
          value={regionOf(value)}
          onChange={region => onChange(zonesIn(region)[0])}
        />
        <Select
          label="Time zone, city"
          options={cities}
          value={value}
          onChange={onChange}
        />
      </Column>
    </FieldFrame>
  );
}
