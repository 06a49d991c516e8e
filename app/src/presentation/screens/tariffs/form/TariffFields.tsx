import { tariffTermsSchema } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import {
  Card,
  ChoiceField,
  Loaded,
  NumberField,
  ToggleField,
} from '../../../components';
import { DateField } from '../../../components/calendar';
import { useRemote, useSite } from '../../../hooks';
import { priceZonesStore } from '../../../store/tariffs.store';
import { BandFields } from './BandFields';
import { MarketFields } from './MarketFields';
import { PriceField } from '../PriceField';
import { type TariffFormValues, termsFrom } from './tariff-form-values';
import { TARIFF_KINDS } from '../tariff-words';
import { TariffPreview } from './TariffPreview';

const KIND_CHOICES = Object.entries(TARIFF_KINDS).map(([value, { label }]) => ({
  value,
  label,
}));

export function TariffFields({
  values,
}: {
  values: TariffFormValues;
}): ReactNode {
  const { siteId, format } = useSite();
  const { kind, hasStart } = values;
  const zones = useRemote(
    priceZonesStore,
    kind === 'dynamic' ? { siteId } : null,
  );
  const hasBands = kind === 'time_of_use';
  return (
    <>
      <ChoiceField
        as="segmented"
        name="kind"
        label="Kind of tariff"
        hint={TARIFF_KINDS[kind].detail}
        options={KIND_CHOICES}
      />
      {kind === 'dynamic' ? (
        <Loaded remote={zones}>
          {list => <MarketFields zones={list} chosen={values.zone} />}
        </Loaded>
      ) : (
        <Card>
          <PriceField
            name="importPrice"
            label={hasBands ? 'Usual import price' : 'Import price'}
            hint="What a kWh costs you, with network fees and tax."
          />
          <PriceField
            name="exportPrice"
            label={hasBands ? 'Usual export price' : 'Export price'}
            hint="What you are paid for a kWh; 0 if nothing."
          />
        </Card>
      )}
      {hasBands && <BandFields />}
      <Card>
        <NumberField
          name="standingCharge"
          label="Standing charge"
          hint="Optional. What you pay whatever you use."
          unit={`${format.currencySymbol} a day`}
        />
        <ToggleField
          name="hasStart"
          label="Starts on a set day"
          hint="Otherwise it covers all your earlier history."
        />
        {hasStart && <DateField name="validFrom" label="First day" />}
      </Card>
      <TariffPreview
        terms={tariffTermsSchema.safeParse(termsFrom(values)).data}
        zones={zones.data ?? []}
      />
    </>
  );
}
