import type { ZoneToday } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { Card, ChoiceField, Notice, NumberField } from '../../../components';
import { useSite } from '../../../hooks';
import { PriceField } from '../PriceField';

interface Props {
  zones: ZoneToday[];
  chosen: string | undefined;
}

/** The fields of a dynamic tariff. */
export function MarketFields({ zones, chosen }: Props): ReactNode {
  const { currency } = useSite().site;
  const codes = new Set(zones.map(({ zone }) => zone));
  if (chosen) codes.add(chosen);
  if (codes.size === 0) {
    return (
      <Notice
        tone="warning"
        title="No market prices yet"
        message="Your energy provider has not loaded any. Ask support, or choose another kind of tariff for now."
      />
    );
  }

  const quotedIn = zones.find(({ zone }) => zone === chosen)?.currency;
  return (
    <>
      <Card>
        <ChoiceField
          name="zone"
          label="Price zone"
          hint="The market that your contract follows."
          options={Array.from(codes, code => ({ value: code, label: code }))}
        />
        {quotedIn && quotedIn !== currency ? (
          <Notice
            tone="warning"
            message={`This market's prices are in ${quotedIn}. Put the exchange rate to ${currency} in both factors.`}
          />
        ) : null}
      </Card>
      <Card>
        <NumberField
          name="importFactor"
          label="Import factor"
          hint="Multiplies the market price: 1.21 adds 21% tax."
        />
        <PriceField
          name="importSurcharge"
          label="Import surcharge"
          hint="Network fees, levies and margin, with their tax."
        />
        <NumberField name="exportFactor" label="Export factor" />
        <PriceField
          name="exportSurcharge"
          label="Export surcharge"
          hint="Below zero for a fee that is taken off; 0 for none."
        />
      </Card>
    </>
  );
}
