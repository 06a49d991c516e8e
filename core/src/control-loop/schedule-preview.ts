import {
  newSchedule,
  priorityForSchedules,
  scheduleAt,
} from '../charging/index.ts';
import type { ScheduleDraft, SchedulePreview } from '../contract/index.ts';
import { chargePlanOf } from './replies.ts';
import { makePlan, type PlanSources } from './stored-plan.ts';

const PREVIEW_ID = '00000000-0000-0000-0000-000000000000';

/** The plan that a schedule would give if it were the only one. */
export function previewSchedule(
  draft: ScheduleDraft,
  sources: PlanSources,
): SchedulePreview {
  const {
    setup,
    conditions: { now },
  } = sources;
  const schedule = newSchedule(
    { ...draft, enabled: true },
    now,
    setup.timezone,
  );
  const charger = {
    ...setup.charger,
    priority: priorityForSchedules(setup.charger.priority),
    schedules: [{ ...schedule, id: PREVIEW_ID }],
  };
  return {
    ...chargePlanOf(makePlan({ ...sources, setup: { ...setup, charger } })),
    nextDueAt: scheduleAt(schedule, now, setup.timezone).nextDueAt,
  };
}
