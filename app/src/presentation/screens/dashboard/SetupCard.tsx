import { isSized } from '@noonwatt/core/contract';
import { HOUR } from '@noonwatt/core/time';
import type { ReactNode } from 'react';
import { ListRow, RowGroup, Section } from '../../components';
import { useAppNavigation, useRemote, useSite, useTheme } from '../../hooks';
import { batteryStore } from '../../store/battery.store';
import { chargerStore } from '../../store/charger.store';
import { tariffsStore } from '../../store/tariffs.store';

/** Settings change on other screens, and coming back from one asks again anyway. */
const SELDOM = { pollMs: HOUR };

/** Asks an owner for what planning still lacks, and is gone once it has it all. */
export function SetupCard(): ReactNode {
  const { siteId, site, isOwner } = useSite();
  const { navigate } = useAppNavigation();
  const { flows } = useTheme();
  const askIf = (applies: boolean): { siteId: string } | null =>
    isOwner && applies ? { siteId } : null;
  const tariffs = useRemote(tariffsStore, askIf(true)).data;
  const charger = useRemote(chargerStore, askIf(site.hasCharger), SELDOM).data;
  const battery = useRemote(batteryStore, askIf(site.hasBattery), SELDOM).data;

  const lacksTariff = tariffs?.length === 0;
  const lacksChargerPower = charger?.powerConfirmed === false;
  const lacksBatterySize = battery !== undefined && !isSized(battery);
  if (!lacksTariff && !lacksChargerPower && !lacksBatterySize) return null;

  return (
    <Section title="Finish setting up">
      <RowGroup>
        {lacksTariff && (
          <ListRow
            icon="cash-plus"
            title="Add your tariff"
            detail="To see costs, and use cheap hours"
            onPress={() => navigate('TariffForm')}
          />
        )}
        {lacksChargerPower && (
          <ListRow
            icon="ev-station"
            color={flows.car}
            title="Enter your charger's power"
            detail="So that the car is ready on time"
            onPress={() => navigate('ChargerSettings')}
          />
        )}
        {lacksBatterySize && (
          <ListRow
            icon="home-battery-outline"
            color={flows.battery}
            title="Enter your battery's size"
            detail="So that it can plan ahead"
            onPress={() => navigate('BatterySize')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
