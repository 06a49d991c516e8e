import type { Live } from '@noonwatt/core/contract';
import type { Formats } from '@noonwatt/core/format';
import type { ReactNode } from 'react';
import { ProgressBar, Tile, TileGrid } from '../../components';
import { CHARGER_STATES } from '../../constants/charger-states';
import { useAppNavigation, useSite, useTheme } from '../../hooks';
import { liveFlowsOf } from './live-flows';
import { useTodaysTotals } from './useTodaysTotals';

function batteryActivity(live: Live, format: Formats): string {
  const { chargeW, dischargeW } = liveFlowsOf(live);
  if (chargeW + dischargeW === 0) return 'At rest';
  const verb = chargeW > 0 ? 'Charging' : 'Discharging';
  // With no level to show, the power is the tile's own figure.
  return live.soc === null
    ? verb
    : `${verb} ${format.power(chargeW + dischargeW)}`;
}

export function LiveTiles({
  live,
  isStale,
}: {
  live: Live;
  isStale: boolean;
}): ReactNode {
  const { site, format } = useSite();
  const { flows, colors } = useTheme();
  const { navigate } = useAppNavigation();
  const totals = useTodaysTotals();
  const { gridW, solarW, loadW, batteryW, soc, charger } = live;
  const isExport = gridW !== null && gridW < 0;
  // A blank keeps the line, so that tiles do not jump when the totals arrive.
  const today = (wh?: number | null): string =>
    wh == null ? ' ' : `${format.energy(wh)} today`;

  return (
    <TileGrid>
      {(site.hasSolar || Boolean(solarW)) && (
        <Tile
          icon="white-balance-sunny"
          color={flows.solar}
          label="Solar"
          value={format.power(solarW)}
          detail={today(totals?.solarWh)}
          isStale={isStale}
        />
      )}
      <Tile
        icon="home-lightning-bolt-outline"
        color={flows.consumption}
        label="Consumption"
        value={format.power(loadW)}
        detail={today(totals?.consumptionWh)}
        isStale={isStale}
      />
      <Tile
        icon="transmission-tower"
        color={isExport ? flows.export : flows.import}
        label={isExport ? 'Grid export' : 'Grid import'}
        value={format.power(gridW && Math.abs(gridW))}
        detail={today(isExport ? totals?.exportWh : totals?.importWh)}
        isStale={isStale}
      />
      {batteryW !== null && (
        <Tile
          icon="home-battery-outline"
          color={flows.battery}
          label="Battery"
          value={
            soc === null
              ? format.power(Math.abs(batteryW))
              : format.percent(soc)
          }
          detail={batteryActivity(live, format)}
          isStale={isStale}
          onPress={() => navigate('Battery')}
        >
          {soc !== null && (
            <ProgressBar
              label="Battery level"
              fraction={soc / 100}
              color={isStale ? colors.outline : flows.battery}
            />
          )}
        </Tile>
      )}
      {charger && (
        <Tile
          icon="ev-station"
          color={flows.car}
          label="Charger"
          value={CHARGER_STATES[charger.state]}
          detail={
            charger.state === 'idle'
              ? undefined
              : `${format.power(charger.powerW)} · ${format.energy(charger.sessionWh)} so far`
          }
          isStale={isStale}
          onPress={() => navigate('Charger')}
        />
      )}
    </TileGrid>
  );
}
