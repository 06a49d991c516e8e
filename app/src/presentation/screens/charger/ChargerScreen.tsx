import type { Charger } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import {
  ControlsNotice,
  Empty,
  ListRow,
  Loaded,
  RowGroup,
  Screen,
} from '../../components';
import { useAppNavigation, useRemote, useSite, useTheme } from '../../hooks';
import { chargerStore, schedulesStore } from '../../store/charger.store';
import { PlanSection } from './plan/PlanSection';
import { ScheduleList } from './schedules/ScheduleList';
import { describeLimits } from './settings/power-presets';
import { PrioritySection } from './settings/PrioritySection';
import { ChargerHero } from './status/ChargerHero';
import { ChargerNotices } from './status/ChargerNotices';

function ChargerOverview({ charger }: { charger: Charger }): ReactNode {
  const { siteId, isOwner, format } = useSite();
  const { navigate } = useAppNavigation();
  const { flows } = useTheme();
  const schedules = useRemote(schedulesStore, { siteId });
  const hasSchedules = schedules.data?.some(({ enabled }) => enabled);
  return (
    <>
      <ChargerHero charger={charger} />
      <ChargerNotices charger={charger} hasSchedules={hasSchedules} />
      <PlanSection charger={charger} />
      <ScheduleList schedules={schedules} charger={charger} />
      <PrioritySection charger={charger} hasSchedules={hasSchedules} />
      <RowGroup>
        <ListRow
          icon="history"
          color={flows.car}
          title="Charging sessions"
          detail="Energy, cost and savings by month"
          onPress={() => navigate('ChargeSessions')}
        />
        {isOwner && (
          <ListRow
            icon="tune-variant"
            title="Charger settings"
            detail={describeLimits(charger, format)}
            onPress={() => navigate('ChargerSettings')}
          />
        )}
      </RowGroup>
    </>
  );
}

export function ChargerScreen(): ReactNode {
  const { siteId, site } = useSite();
  const { navigate } = useAppNavigation();
  const charger = useRemote(chargerStore, { siteId });
  return (
    <Screen title="Charger" updatedAt={charger.updatedAt}>
      <ControlsNotice />
      <Loaded remote={charger}>
        {data =>
          data.state === null && !site.hasCharger ? (
            <Empty
              icon="ev-station"
              title="No charger here yet"
              message="Once a charger is connected to this site's gateway, you can start, stop and schedule it here."
              action={{
                label: 'Ask support',
                onPress: () => navigate('Support'),
              }}
            />
          ) : (
            <ChargerOverview charger={data} />
          )
        }
      </Loaded>
    </Screen>
  );
}
