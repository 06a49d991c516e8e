import type { Charger } from '@noonwatt/core/contract';
import type { Formats } from '@noonwatt/core/format';
import type { ReactNode } from 'react';
import { Column, Hero, Notice, Row } from '../../../components';
import { CHARGER_STATES } from '../../../constants/charger-states';
import { useControls, useNow, useSite } from '../../../hooks';
import { useCommand } from '../../../hooks/useCommand';
import { chargerStore } from '../../../store/charger.store';
import { HeroFigures } from '../HeroFigures';
import { solarShareOf } from '../sessions/session-words';
import { ChargeRing } from './ChargeRing';
import { ChargerButtons } from './ChargerButtons';
import { explainCharger, explainSilence } from './reason-words';

function figuresOf(
  { powerW, session, plan: { outlook } }: Charger,
  format: Formats,
): Record<string, string> {
  if (!session && outlook) {
    return {
      'Next target': format.energy(outlook.targetWh),
      'Ready by': format.time(outlook.dueAt),
    };
  }
  return {
    Power: format.power(powerW),
    Session: format.energy(session?.energyWh),
    ...(session?.solarWh
      ? { 'From solar': solarShareOf(session, format) }
      : {}),
    ...(session?.cost != null && { Cost: format.money(session.cost) }),
  };
}

export function ChargerHero({ charger }: { charger: Charger }): ReactNode {
  const { site, format } = useSite();
  const now = useNow();
  const controls = useControls();
  const commander = useCommand('charger', () => chargerStore.refresh());
  const state = charger.state ? CHARGER_STATES[charger.state] : 'Not reported';
  const explanation =
    controls.reason === 'Installation offline'
      ? explainSilence(charger)
      : explainCharger({ charger, hasSolar: site.hasSolar, format, now });
  const words = commander.pending
    ? {
        eyebrow: 'Pending',
        title: 'Asking the charger',
        detail: 'This takes a few seconds.',
      }
    : {
        eyebrow: controls.isUsable ? state : `Last known: ${state}`,
        ...explanation,
      };
  return (
    <>
      <Hero icon="ev-station" isStale={!controls.isUsable} {...words}>
        <Row gap="md">
          <ChargeRing charger={charger} />
          <Column grow>
            <HeroFigures figures={figuresOf(charger, format)} />
          </Column>
        </Row>
        <ChargerButtons charger={charger} commander={commander} />
      </Hero>
      {commander.failure && <Notice {...commander.failure} />}
    </>
  );
}
