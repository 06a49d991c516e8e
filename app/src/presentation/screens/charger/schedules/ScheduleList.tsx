import type { Charger, ChargeSchedule } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import {
  ListRow,
  Loaded,
  Notice,
  RowGroup,
  Section,
} from '../../../components';
import { type Remote, useAppNavigation } from '../../../hooks';
import { usePriority } from '../settings/usePriority';
import { ScheduleRow } from './ScheduleRow';

interface Props {
  schedules: Remote<ChargeSchedule[]>;
  charger: Charger;
}

export function ScheduleList({
  schedules,
  charger: { priority },
}: Props): ReactNode {
  const { navigate } = useAppNavigation();
  const choose = usePriority();
  const add = (): void => navigate('Schedule');
  const areSetAside =
    priority === 'fastest' && schedules.data?.some(({ enabled }) => enabled);
  return (
    <Section title="Schedules" action={{ label: 'Add schedule', onPress: add }}>
      {areSetAside && (
        <Notice
          tone="warning"
          title="Schedules are set aside"
          message="With priority Fastest the car charges at once."
          action={{
            label: 'Use them again',
            onPress: () => choose.run('solar_only'),
            isPending: choose.isPending,
          }}
        />
      )}
      <Loaded remote={schedules}>
        {all => (
          <RowGroup>
            {all.map(schedule => (
              <ScheduleRow
                key={schedule.id}
                schedule={schedule}
                priority={priority}
              />
            ))}
            {all.length === 0 && (
              <ListRow
                icon="calendar-clock"
                title="When do you need the car?"
                detail="Add a schedule, and it charges on the sun or when power is cheap."
                onPress={add}
              />
            )}
          </RowGroup>
        )}
      </Loaded>
    </Section>
  );
}
