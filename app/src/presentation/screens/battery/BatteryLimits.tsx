import { type Battery, isSized } from '@noonwatt/core/contract';
import { type ReactNode, useState } from 'react';
import { ListRow, RowGroup, Section } from '../../components';
import {
  useAction,
  useAppNavigation,
  useIsReachable,
  useSite,
} from '../../hooks';
import { updateBattery } from '../../store/battery.store';
import { LevelSheet } from './LevelSheet';

export function BatteryLimits({ battery }: { battery: Battery }): ReactNode {
  const { siteId, isOwner, format } = useSite();
  const { navigate } = useAppNavigation();
  const isReachable = useIsReachable();
  const [isAskingReserve, setAskingReserve] = useState(false);

  const saveReserve = useAction(
    (reserveSoc: number) =>
      updateBattery(siteId, { reserveSoc }).finally(() =>
        setAskingReserve(false),
      ),
    { success: 'Reserve saved' },
  );

  return (
    <Section title="Limits">
      <RowGroup>
        <ListRow
          icon="shield-half-full"
          title="Reserve"
          detail="It never discharges below this"
          value={format.percent(battery.reserveSoc)}
          onPress={isReachable ? () => setAskingReserve(true) : undefined}
        />
        <ListRow
          icon="ruler"
          title="Size"
          detail={
            isSized(battery)
              ? `${format.energy(battery.capacityKwh * 1000)}, up to ${format.power(battery.maxPowerW)}`
              : 'Not entered yet'
          }
          onPress={
            isOwner && isReachable ? () => navigate('BatterySize') : undefined
          }
        />
      </RowGroup>
      <LevelSheet
        title="Reserve"
        isOpen={isAskingReserve}
        onClose={() => setAskingReserve(false)}
        noun="reserve"
        explanation="No plan, mode or override takes the battery below this level."
        initial={battery.reserveSoc}
        presets={[10, 20, 50, 100]}
        confirmLabel="Save reserve"
        isPending={saveReserve.isPending}
        onConfirm={saveReserve.run}
      />
    </Section>
  );
}
