import type { ReactNode } from 'react';
import { FieldFrame, Select } from '../../components';
import { useAction, useSite } from '../../hooks';
import { updateSite } from '../../store';

// Phones have no `Intl.DisplayNames` to take these from.
const CURRENCIES: Record<string, string> = {
  EUR: 'Euro',
  GBP: 'Pound sterling',
  CHF: 'Swiss franc',
  DKK: 'Danish krone',
  NOK: 'Norwegian krone',
  SEK: 'Swedish krona',
  PLN: 'Polish złoty',
  CZK: 'Czech koruna',
  HUF: 'Hungarian forint',
  RON: 'Romanian leu',
  USD: 'US dollar',
  CAD: 'Canadian dollar',
  AUD: 'Australian dollar',
  NZD: 'New Zealand dollar',
  ZAR: 'South African rand',
  BRL: 'Brazilian real',
  INR: 'Indian rupee',
  JPY: 'Japanese yen',
};

/** Changes the site's currency at once. */
export function CurrencyPicker(): ReactNode {
  const { site, siteId } = useSite();
  const change = useAction((currency: string) =>
    updateSite({ siteId, body: { currency } }),
  );
  const options = Object.entries({ [site.currency]: 'Current', ...CURRENCIES });
  return (
    <FieldFrame
      label="Currency"
      hint="Changing it keeps your prices as typed. Nothing is converted."
    >
      <Select
        label="Currency"
        options={options.map(([code, name]) => ({
          value: code,
          label: `${name} (${code})`,
        }))}
        value={site.currency}
        onChange={change.run}
      />
    </FieldFrame>
  );
}
