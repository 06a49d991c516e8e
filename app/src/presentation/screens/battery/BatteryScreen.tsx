import { type Battery, isSized } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import {
  ControlsNotice,
  Empty,
  Hero,
  Loaded,
  Notice,
  ProgressBar,
  Screen,
} from '../../components';
import { HERO_FLOWS } from '../../constants/theme';
import {
  useAppNavigation,
  useControls,
  useNow,
  useRemote,
  useSite,
} from '../../hooks';
import { batteryStore } from '../../store/battery.store';
import { describeBatteryFlow, explainBattery } from './battery-words';
import { BatteryLimits } from './BatteryLimits';
import { BatteryModes } from './BatteryModes';

function BatteryHero({ battery }: { battery: Battery }): ReactNode {
  const { format } = useSite();
  const now = useNow();
  const { soc, powerW, reason } = battery;
  return (
    <Hero
      icon="home-battery-outline"
      eyebrow={describeBatteryFlow(powerW, format)}
      title={
        soc === null ? 'Level not reported' : `${format.percent(soc)} charged`
      }
      detail={reason ? explainBattery(reason, format, now) : undefined}
      isStale={!useControls().isUsable}
    >
      {soc !== null && (
        <ProgressBar
          label="Battery level"
          fraction={soc / 100}
          color={HERO_FLOWS.battery}
        />
      )}
    </Hero>
  );
}

function SizePrompt(): ReactNode {
  const { isOwner } = useSite();
  const { navigate } = useAppNavigation();
  const enter = {
    label: 'Enter its size',
    onPress: () => navigate('BatterySize'),
  };
  return (
    <Notice
      icon="ruler"
      title="It only stores spare solar for now"
      message={`Once ${isOwner ? 'you enter' : 'the owner enters'} its size, it also plans for cheap and dear hours.`}
      action={isOwner ? enter : undefined}
    />
  );
}

export function BatteryScreen(): ReactNode {
  const { siteId } = useSite();
  const remote = useRemote(batteryStore, { siteId });
  return (
    <Screen title="Battery" updatedAt={remote.updatedAt}>
      <ControlsNotice />
      <Loaded remote={remote}>
        {battery =>
          battery.soc === null && battery.powerW === null ? (
            <Empty
              icon="battery-off-outline"
              title="No battery found"
              message="Connect a home battery to your gateway, and it appears here."
            />
          ) : (
            <>
              <BatteryHero battery={battery} />
              {battery.soc !== null && !isSized(battery) && <SizePrompt />}
              <BatteryModes battery={battery} />
              <BatteryLimits battery={battery} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
