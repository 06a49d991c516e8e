import type { Charger } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { Section } from '../../../components';
import { useAppNavigation } from '../../../hooks';
import { NoPricesNotice } from '../../tariffs/NoPricesNotice';
import { PlanCard } from './PlanCard';
import { hasPrices } from './timeline-prices';

/** A plan that is not being followed says what it waits for. */
function titleOf({ plan, hold, optimisationMode, state }: Charger): string {
  if (!plan.outlook) return 'Next 24 hours';
  if (hold === 'stop' || optimisationMode === 'manual')
    return 'Plan, if automatic';
  if (state === 'fault') return 'Plan, once the fault clears';
  return state === 'idle' ? 'Plan, once plugged in' : 'Plan';
}

export function PlanSection({ charger }: { charger: Charger }): ReactNode {
  const { navigate } = useAppNavigation();
  const { plan, priority, hold } = charger;
  const isFlatOut = priority === 'fastest' || hold === 'start';
  const noPrices = !hasPrices(plan.timeline) && (
    <NoPricesNotice toSee="what charging costs" />
  );
  if (isFlatOut && plan.blocks.length === 0) return noPrices;

  const adjust = { label: 'Adjust', onPress: () => navigate('Optimisation') };
  return (
    <Section
      title={titleOf(charger)}
      action={plan.blocks.length > 0 ? adjust : undefined}
    >
      <PlanCard plan={plan} />
      {noPrices}
    </Section>
  );
}
