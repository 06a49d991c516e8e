import type { Charger } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { Column, Hero, Notice, Row } from '../../../components';
import { CHARGER_STATES } from '../../../constants/charger-states';
import { useCommand, useControls, useNow, useSite } from '../../../hooks';
import { chargerStore } from '../../../store/charger.store';
import { HeroFigures } from '../HeroFigures';
import { chargerFigures } from './charger-figures';
import { ChargeRing } from './ChargeRing';
import { ChargerButtons } from './ChargerButtons';
import { explainCharger, explainSilence } from './reason-words';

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
            <HeroFigures figures={chargerFigures(charger, format, now)} />
          </Column>
        </Row>
        <ChargerButtons charger={charger} commander={commander} />
      </Hero>
      {commander.failure && <Notice {...commander.failure} />}
    </>
  );
}
