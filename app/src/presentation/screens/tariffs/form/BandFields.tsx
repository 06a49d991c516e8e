import { MAX_TARIFF_BANDS, type TariffBand } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import {
  Button,
  Card,
  Section,
  TimeField,
  useFormField,
  WeekdaysField,
} from '../../../components';
import { PriceField } from '../PriceField';
import { NEW_BAND } from './tariff-form-values';

export function BandFields(): ReactNode {
  const { value: bands = [], onChange } =
    useFormField<Partial<TariffBand>[]>('bands');
  return (
    <Section title="Hours with their own price">
      {bands.map((_, index) => (
        <Card key={index} role="group" aria-label={`Band ${index + 1}`}>
          <WeekdaysField name={`bands[${index}].days`} label="Starts on" />
          <TimeField name={`bands[${index}].startTime`} label="From" />
          <TimeField
            name={`bands[${index}].endTime`}
            label="Until"
            hint="It can run past midnight. The same time twice is a whole day."
          />
          <PriceField
            name={`bands[${index}].importPrice`}
            label="Import price"
          />
          <PriceField
            name={`bands[${index}].exportPrice`}
            label="Export price"
            hint="Leave it empty if it is the same as at other times."
          />
          {bands.length > 1 && (
            <Button
              variant="plainDanger"
              label="Remove these hours"
              onPress={() =>
                onChange(bands.filter((_band, at) => at !== index))
              }
            />
          )}
        </Card>
      ))}
      {bands.length < MAX_TARIFF_BANDS && (
        <Button
          variant="secondary"
          icon="plus"
          label="Add other hours"
          onPress={() => onChange([...bands, { days: NEW_BAND.days }])}
        />
      )}
    </Section>
  );
}
