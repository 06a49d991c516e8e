import type { Charger } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { Button, Column, Row, Text } from '../../../components';
import { type Commander, useControls, useSite } from '../../../hooks';
import { confirm, serverNow } from '../../../store';
import { stopConsequence } from '../plan/outlook-words';

const RESULTS = {
  start: { done: 'Charger started', failed: 'Could not start the charger' },
  stop: { done: 'Charger stopped', failed: 'Could not stop the charger' },
  auto: {
    done: 'The charger is automatic again',
    failed: 'Could not go back to automatic',
  },
};

interface Props {
  charger: Charger;
  commander: Commander;
}

export function ChargerButtons({ charger, commander }: Props): ReactNode {
  const { format } = useSite();
  const { reason: whyDisabled } = useControls();
  const { state, hold, plan, optimisationMode } = charger;
  const isCharging = state === 'charging';
  const hasCar = isCharging || state === 'plugged' || state === 'paused';
  const isDisabled = commander.isDisabled || !hasCar;
  // A solid button that is disabled would still look like the one to press.
  const opposite = isCharging ? 'stop' : 'start';
  const likelyAction = hasCar && !whyDisabled ? opposite : undefined;
  const pending = commander.pending?.payload.action;

  const send = (action: keyof typeof RESULTS): Promise<boolean> =>
    commander.send({ target: 'charger', payload: { action } }, RESULTS[action]);

  async function stop(): Promise<void> {
    const atRisk = optimisationMode === 'auto' && plan.outlook;
    const isWanted =
      !atRisk ||
      (await confirm({
        title: 'Stop, and put the target at risk?',
        message: stopConsequence(atRisk, format, serverNow()),
        confirmLabel: 'Stop anyway',
        cancelLabel: isCharging ? 'Keep charging' : 'Keep to the plan',
      }));
    if (isWanted) await send('stop');
  }

  return (
    <Column>
      <Row>
        <Button
          grow
          label="Start"
          icon="play"
          variant={likelyAction === 'start' ? 'onHeroSolid' : 'onHero'}
          disabled={isDisabled || (hold === 'start' && isCharging)}
          isPending={pending === 'start'}
          onPress={() => send('start')}
        />
        <Button
          grow
          label="Stop"
          icon="stop"
          variant={likelyAction === 'stop' ? 'onHeroSolid' : 'onHero'}
          disabled={isDisabled || (hold === 'stop' && !isCharging)}
          isPending={pending === 'stop'}
          onPress={stop}
        />
      </Row>
      {(hold !== null || pending === 'auto') && (
        <Button
          label="Back to automatic"
          icon="autorenew"
          variant="onHero"
          disabled={isDisabled}
          isPending={pending === 'auto'}
          onPress={() => send('auto')}
        />
      )}
      {whyDisabled && (
        <Text variant="detail" tone="inverseMuted" align="center">
          {whyDisabled}: commands cannot be sent.
        </Text>
      )}
    </Column>
  );
}
