import type { SavingsFigures } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { FigureRow, Notice } from '../../components';
import { useSite } from '../../hooks';
import { describeUnpriced } from './savings-words';

interface Props {
  figures: SavingsFigures;
  hasTariff: boolean;
}

/** A month's or a year's figures, to stack in a card. */
export function SavingsRows({ figures, hasTariff }: Props): ReactNode {
  const { site, format } = useSite();
  // With no tariff at all, the prompt to add one says enough.
  const unpriced = hasTariff && describeUnpriced(figures, format);
  const isPriced = (figures.importCost ?? figures.exportRevenue) !== null;
  const doesExport = site.hasSolar || Boolean(figures.exportWh);
  return (
    <>
      <FigureRow
        label="Consumption"
        value={format.energy(figures.consumptionWh)}
      />
      {doesExport && (
        <FigureRow label="Exported" value={format.energy(figures.exportWh)} />
      )}
      {figures.selfConsumptionPercent !== null && (
        <FigureRow
          label="Self-consumption"
          value={format.percent(figures.selfConsumptionPercent)}
        />
      )}
      {isPriced && (
        <>
          <FigureRow
            label="Import cost"
            value={format.money(figures.importCost)}
          />
          {doesExport && (
            <FigureRow
              label="Export revenue"
              value={format.money(figures.exportRevenue)}
            />
          )}
          <FigureRow
            isTotal
            label="Savings"
            value={format.money(figures.savings)}
            tone={(figures.savings ?? 0) > 0 ? 'good' : 'text'}
          />
        </>
      )}
      {figures.chargingSavings !== null && (
        <FigureRow
          label="Smart charging saved"
          detail="Against charging at once; not in savings"
          value={format.money(figures.chargingSavings)}
        />
      )}
      {figures.standingCharges > 0 && (
        <FigureRow
          label="Standing charges"
          detail="Due either way; not in savings"
          value={format.money(figures.standingCharges)}
        />
      )}
      {unpriced ? (
        <Notice tone="warning" title="Unpriced energy" message={unpriced} />
      ) : null}
    </>
  );
}
