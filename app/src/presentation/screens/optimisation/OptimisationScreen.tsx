import type { SitePlan } from '@noonwatt/core/contract';
import { addDays, startOfDay } from '@noonwatt/core/time';
import { type ReactNode, useState } from 'react';
import {
  type Choice,
  ControlsNotice,
  Hero,
  Loaded,
  RowGroup,
  Screen,
  Section,
  Segmented,
  ToggleRow,
} from '../../components';
import { useToday } from '../../components/calendar';
import {
  useAction,
  useControls,
  useIsReachable,
  useNow,
  useRemote,
  useSite,
} from '../../hooks';
import { chargerStore } from '../../store/charger.store';
import { devicesStore, rulesStore } from '../../store/devices.store';
import { planStore, setOptimisationMode } from '../../store/plan.store';
import { ForecastCard } from './ForecastCard';
import { planHeadline } from './plan-headline';
import { PlannedBlocks } from './PlannedBlocks';

type Day = 'today' | 'tomorrow';
const DAYS: Choice<Day>[] = [
  { value: 'today', label: 'Today' },
  { value: 'tomorrow', label: 'Tomorrow' },
];

function PlanView({ plan }: { plan: SitePlan }): ReactNode {
  const { siteId, site, format } = useSite();
  const now = useNow();
  const today = useToday();
  const [day, setDay] = useState<Day>('today');
  const devices = useRemote(devicesStore, { siteId }).data ?? [];
  const rules = useRemote(rulesStore, { siteId }).data ?? [];
  const charger = useRemote(
    chargerStore,
    site.hasCharger ? { siteId } : null,
  ).data;
  const isReachable = useIsReachable();
  const setMode = useAction((isOn: boolean) =>
    setOptimisationMode(siteId, isOn ? 'auto' : 'manual'),
  );

  const wording = { format, now, site, devices, rules, charger };
  const tomorrow = addDays(today, 1);
  const midnight = startOfDay(tomorrow, site.timezone);
  const blocks = plan.blocks.filter(({ start, end }) =>
    day === 'today'
      ? Date.parse(end) > now && Date.parse(start) < midnight
      : Date.parse(end) > midnight,
  );

  return (
    <>
      <Hero
        icon="auto-fix"
        {...planHeadline(plan, wording)}
        isStale={!useControls().isUsable}
      />
      <RowGroup>
        <ToggleRow
          title="Automatic"
          detail="Runs the plan by itself"
          isOn={plan.optimisationMode === 'auto'}
          disabled={!isReachable || setMode.isPending}
          onChange={setMode.run}
        />
      </RowGroup>
      <Segmented label="Day" options={DAYS} value={day} onChange={setDay} />
      <ForecastCard date={day === 'today' ? today : tomorrow} />
      <Section title="Planned">
        <PlannedBlocks blocks={blocks} wording={wording} />
      </Section>
    </>
  );
}

export function OptimisationScreen(): ReactNode {
  const { siteId } = useSite();
  const plan = useRemote(planStore, { siteId });
  return (
    <Screen title="Optimisation" updatedAt={plan.updatedAt}>
      <ControlsNotice />
      <Loaded remote={plan}>{data => <PlanView plan={data} />}</Loaded>
    </Screen>
  );
}
