import type { LocalTime } from '@noonwatt/core/time';
import type { ReactNode } from 'react';
import type { Choice } from '../choices/choice';
import { Column, Row } from '../Layout';
import { Select } from '../choices/Select';
import { Text } from '../Text';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useFormField } from './useFormField';

function twoDigitChoices(count: number): Choice[] {
  return Array.from({ length: count }, (_, index) => {
    const digits = String(index).padStart(2, '0');
    return { value: digits, label: digits };
  });
}

/** Prices and plans go by the quarter-hour. */
const MINUTE_STEP = 15;
const HOURS = twoDigitChoices(24);
const MINUTES = twoDigitChoices(60);

/** A time such as `07:00`, picked as an hour and a minute. */
export function TimeField({ name, label, hint }: FieldProps): ReactNode {
  const { value, error, onChange } = useFormField<LocalTime | null>(name);
  const [hour, minute] = value?.split(':') ?? [];
  const minutes = MINUTES.filter(
    option =>
      Number(option.value) % MINUTE_STEP === 0 || option.value === minute,
  );
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row gap="xs">
        <Column grow>
          <Select
            label={`${label}, hour`}
            placeholder="––"
            options={HOURS}
            value={hour}
            onChange={next => onChange(`${next}:${minute ?? '00'}`)}
          />
        </Column>
        <Text variant="heading" aria-hidden>
          :
        </Text>
        <Column grow>
          <Select
            label={`${label}, minute`}
            placeholder="––"
            options={minutes}
            value={minute}
            onChange={next => onChange(`${hour ?? '00'}:${next}`)}
          />
        </Column>
      </Row>
    </FieldFrame>
  );
}
