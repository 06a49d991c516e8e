import type { RuleDraft } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { Notice, NumberField, TimeField } from '../../components';
import { useRemote, useSite } from '../../hooks';
import { currentPriceStore } from '../../store/tariffs.store';
import { AddTariffPrompt } from '../tariffs/AddTariffPrompt';
import { PriceField } from '../tariffs/PriceField';

function SurplusFields(): ReactNode {
  const { site } = useSite();
  return (
    <>
      <NumberField
        name="thresholdW"
        label="Surplus above"
        unit="W"
        hint="About what the device draws works best"
      />
      {!site.hasSolar && (
        <Notice
          tone="warning"
          message="This site has no solar panels, so this rule would never run."
        />
      )}
    </>
  );
}

function PriceFields(): ReactNode {
  const { siteId, format } = useSite();
  const price = useRemote(currentPriceStore, { siteId }).data;
  return (
    <>
      <PriceField
        name="priceBelow"
        label="Price below"
        hint={
          price?.importPrice == null
            ? undefined
            : `You pay ${format.pricePerKwh(price.importPrice)} right now`
        }
      />
      {price?.tariffKind === null && <AddTariffPrompt toSee="this rule run" />}
      {price?.tariffKind === 'fixed' && (
        <Notice
          tone="warning"
          message="Your price never changes, so this rule would run always or never."
        />
      )}
    </>
  );
}

export function TriggerFields({
  trigger,
  startTime,
  endTime,
}: Partial<RuleDraft>): ReactNode {
  if (trigger === 'surplus') return <SurplusFields />;
  if (trigger === 'price') return <PriceFields />;
  const endsNextDay = startTime && endTime && endTime < startTime;
  return (
    <>
      <TimeField name="startTime" label="From" />
      <TimeField
        name="endTime"
        label="Until"
        hint={endsNextDay ? 'On the next day' : undefined}
      />
    </>
  );
}
