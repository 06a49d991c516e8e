import type { ChargerPriority, ChargeSchedule } from '@noonwatt/core/contract';
import { formatDayFrom } from '@noonwatt/core/format';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow, Row, Text, TextLink, Toggle } from '../../../components';
import { useToday } from '../../../components/calendar';
import { GUTTER } from '../../../constants/theme';
import {
  useAction,
  useAppNavigation,
  useIsReachable,
  useNow,
  useSite,
} from '../../../hooks';
import { updateSchedule } from '../../../store/charger.store';
import { announceSaved } from './announce-saved';
import { MODES, scheduleDetail, scheduleTitle } from './schedule-words';

/** The row's icon and the gap after it. */
const TEXT_INSET = 48;

function NextDay({
  schedule,
  dueAt,
}: {
  schedule: ChargeSchedule;
  dueAt: string;
}): ReactNode {
  const { siteId, format } = useSite();
  const today = useToday();
  const now = useNow();
  const { id: scheduleId, skippedOn } = schedule;
  const skip = useAction(() =>
    updateSchedule({ siteId, scheduleId, body: { skipNext: !skippedOn } }),
  );
  return (
    <Row justify="space-between" wrap style={styles.nextDay}>
      <Text variant="detail" tone={skippedOn ? 'warning' : 'muted'}>
        {skippedOn
          ? `Skips ${formatDayFrom(skippedOn, today)}`
          : `Next: ${format.day(dueAt, now)}`}
      </Text>
      <TextLink
        label={skippedOn ? 'Undo skip' : 'Skip next'}
        onPress={skip.run}
        isPending={skip.isPending}
      />
    </Row>
  );
}

interface Props {
  schedule: ChargeSchedule;
  priority: ChargerPriority;
}

export function ScheduleRow({ schedule, priority }: Props): ReactNode {
  const { siteId, format } = useSite();
  const { navigate } = useAppNavigation();
  const today = useToday();
  const isReachable = useIsReachable();
  const { id: scheduleId, mode, days, nextDueAt } = schedule;
  const toggle = useAction(async (enabled: boolean) => {
    await updateSchedule({ siteId, scheduleId, body: { enabled } });
    announceSaved(`Schedule ${enabled ? 'on' : 'off'}`, { enabled }, priority);
  });
  const title = scheduleTitle(schedule, format);
  const isInUse = schedule.enabled && priority !== 'fastest';
  return (
    <>
      <ListRow
        icon={MODES[mode].icon}
        tone={isInUse ? 'primary' : 'neutral'}
        title={title}
        detail={scheduleDetail(schedule, today)}
        onPress={() => navigate('Schedule', { schedule })}
        control={
          <Toggle
            label={`Use schedule ${title}`}
            isOn={schedule.enabled}
            onChange={toggle.run}
            disabled={!isReachable || toggle.isPending}
          />
        }
      />
      {isInUse && isReachable && days.length > 0 && nextDueAt && (
        <NextDay schedule={schedule} dueAt={nextDueAt} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  nextDay: { marginLeft: TEXT_INSET, paddingBottom: GUTTER },
});
