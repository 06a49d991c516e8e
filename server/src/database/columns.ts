import { type Instant, toIso } from '@noonwatt/core/time';
import { Column, type ColumnOptions, type ValueTransformer } from 'typeorm';

const instants: ValueTransformer = {
  to: (value: unknown) => (typeof value === 'number' ? new Date(value) : value),
  from: (value: Date | null): Instant | null => value?.valueOf() ?? null,
};

/** A `timestamptz` column that code sees as an `Instant`. */
export function InstantColumn(options: ColumnOptions = {}): PropertyDecorator {
  return Column({ ...options, type: 'timestamptz', transformer: instants });
}

/** SQL that reads a `timestamptz` as an `Instant`. */
export function instantOf(column: string): string {
  return `round(date_part('epoch', ${column}) * 1000)`;
}

/** A nullable instant column, as the API carries it. */
export function isoOrNull(instant: Instant | null): string | null {
  return instant === null ? null : toIso(instant);
}

/** `pvKwp` is stored as `pv_kwp`. */
export function columnNameOf(property: string): string {
  return property.replace(/[A-Z]/g, '_$&').toLowerCase();
}
