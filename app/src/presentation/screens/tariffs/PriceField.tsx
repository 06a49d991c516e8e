import { priceIfTypedInCents } from '@noonwatt/core/tariffs';
import type { ReactNode } from 'react';
import {
  Column,
  type FieldProps,
  Notice,
  NumberField,
  useFormField,
} from '../../components';
import { useSite } from '../../hooks';
import { exactPrice } from './tariff-words';

/** A price a kWh. It questions one that looks like cents, and still takes it. */
export function PriceField(props: FieldProps): ReactNode {
  const { site, format } = useSite();
  const { value, onChange } = useFormField<unknown>(props.name);
  const typed = typeof value === 'number' ? value : 0;
  const meant = priceIfTypedInCents(typed, site.currency);
  return (
    <Column>
      <NumberField {...props} unit={`${format.currencySymbol}/kWh`} isSigned />
      {meant !== null && (
        <Notice
          tone="warning"
          title="Is that in cents?"
          message={`${exactPrice(typed, format)} for one kWh is about a hundred times the usual price.`}
          action={{
            label: `Use ${exactPrice(meant, format)}`,
            onPress: () => onChange(meant),
          }}
        />
      )}
    </Column>
  );
}
