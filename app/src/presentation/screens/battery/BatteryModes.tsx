import {
  type Battery,
  type BatteryMode,
  isSized,
} from '@noonwatt/core/contract';
import { type ReactNode, useState } from 'react';
import { type Choice, ChoiceRows, Notice, Section } from '../../components';
import { useCommand, useSite } from '../../hooks';
import { batteryStore } from '../../store/battery.store';
import { whyNoGridCharge } from './battery-words';
import { LevelSheet } from './LevelSheet';

const USUAL_TARGET_SOC = 80;
const FAILED = "Could not change the battery's mode";

export function BatteryModes({ battery }: { battery: Battery }): ReactNode {
  const { site, format } = useSite();
  const [isAskingLevel, setAskingLevel] = useState(false);
  const { send, pending, failure, isDisabled } = useCommand('battery', () =>
    batteryStore.refresh(),
  );
  const soc = battery.soc ?? 0;
  const obstacle = whyNoGridCharge(battery.soc);
  const isPlanned =
    site.optimisationMode === 'auto' &&
    battery.soc !== null &&
    isSized(battery);
  const level =
    battery.targetSoc === null
      ? 'a level you choose'
      : format.percent(battery.targetSoc);

  const modes: Choice<BatteryMode>[] = [
    {
      value: 'auto',
      icon: 'auto-fix',
      label: 'Automatic',
      detail: isPlanned
        ? 'Stores solar first, and buys cheap power when that pays'
        : 'Stores spare solar and covers your use',
    },
    {
      value: 'hold',
      icon: 'pause',
      label: 'Hold',
      detail: 'Stores solar, and does not discharge',
    },
    {
      value: 'grid_charge',
      icon: 'transmission-tower-export',
      label: 'Charge from the grid',
      detail: obstacle ?? `Up to ${level}, then back to automatic`,
      disabled: obstacle !== null,
    },
  ];

  function choose(action: BatteryMode): void {
    if (action === 'grid_charge') return setAskingLevel(true);
    if (action === battery.mode) return;
    const done =
      action === 'hold' ? 'Battery on hold' : 'Battery back to automatic';
    void send(
      { target: 'battery', payload: { action } },
      { done, failed: FAILED },
    );
  }

  function chargeTo(targetSoc: number): void {
    setAskingLevel(false);
    void send(
      { target: 'battery', payload: { action: 'grid_charge', targetSoc } },
      { done: `Charging to ${format.percent(targetSoc)}`, failed: FAILED },
    );
  }

  return (
    <Section title="Mode">
      {failure && <Notice {...failure} />}
      <ChoiceRows
        label="Battery mode"
        options={modes.map(mode =>
          mode.value === pending?.payload.action
            ? { ...mode, detail: 'Pending: waiting for the installation…' }
            : mode,
        )}
        value={battery.mode}
        onChange={choose}
        disabled={isDisabled}
      />
      <LevelSheet
        title="Charge from the grid"
        isOpen={isAskingLevel}
        onClose={() => setAskingLevel(false)}
        noun="level"
        explanation={`The battery is at ${format.percent(soc)}. It starts now, whatever the price, and stops at this level.`}
        initial={
          battery.targetSoc ?? (soc < USUAL_TARGET_SOC ? USUAL_TARGET_SOC : 100)
        }
        presets={[50, USUAL_TARGET_SOC, 100]}
        above={soc}
        confirmLabel="Start charging"
        onConfirm={chargeTo}
      />
    </Section>
  );
}
