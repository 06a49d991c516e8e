import type {
  ChargeOutlook,
  ChargerReason,
  NotificationKind,
} from '../contract/index.ts';
import type { Formats } from '../format/index.ts';
import { floorTo, HOUR, type Instant } from '../time/index.ts';
import type { Stay } from './session-meter.ts';

/** Earlier than this, a car that is away is simply still out. */
const REMIND_WITHIN_MS = 12 * HOUR;
/** A stopped car is warned about while there is still time to act. */
const WARN_AHEAD_MS = HOUR;

export interface ChargerNotice {
  kind: NotificationKind;
  /** Names the occasion, which is told once. */
  key: string;
  title: string;
  body: (format: Formats) => string;
}

export interface NoticeContext {
  now: Instant;
  reason: ChargerReason;
  stay: Stay | null;
  /** Null also while the plan is not being run. */
  outlook: ChargeOutlook | null;
  /** The keys of the notices that applied at the last look, by kind. */
  noticed: Partial<Record<NotificationKind, string>>;
}

type NoticeCheck = (context: NoticeContext) => ChargerNotice | null;

const fault: NoticeCheck = ({ now, reason, noticed }) =>
  reason.kind !== 'fault'
    ? null
    : {
        kind: 'charger_fault',
        // A fault that comes and goes is told once an hour at most.
        key: noticed.charger_fault ?? `${floorTo(now, HOUR)}`,
        title: 'The charger reports a fault',
        body: () =>
          'The car cannot charge. Plug the cable in again and check the fuse. If the fault stays, call support.',
      };

const notDrawing: NoticeCheck = ({ reason, stay, outlook }) =>
  reason.kind !== 'car_not_drawing' || !stay || !outlook
    ? null
    : {
        kind: 'car_not_drawing',
        key: `${stay.pluggedInAt}`,
        title: 'The car is not taking power',
        body: format =>
          `It has ${format.energy(stay.energyWh)} of the ${format.energy(outlook.targetWh)} planned. It may be full, or have a charge limit or timer of its own.`,
      };

const done: NoticeCheck = ({ reason, stay, outlook, noticed }) => {
  if (!stay || stay.energyWh === 0) return null;
  const isFull =
    reason.kind === 'car_not_drawing' && !outlook && !noticed.car_not_drawing;
  const isMet =
    reason.kind === 'target_met' ||
    stay.energyWh >= (outlook?.targetWh ?? Infinity);
  if (!isFull && !isMet) return null;
  return {
    kind: 'charging_done',
    key: `${stay.pluggedInAt}`,
    title: 'Charging done',
    body: format => `The car has taken ${format.energy(stay.energyWh)}.`,
  };
};

const atRisk: NoticeCheck = ({ now, reason, stay, outlook }) => {
  if (!stay || !outlook || reason.kind === 'car_not_drawing') return null;
  const { dueAt, latestStartAt, targetWh, expectedWh, doneAt } = outlook;
  const isStopped = reason.kind === 'user_stop';
  const isAtRisk = isStopped
    ? now >= Date.parse(latestStartAt) - WARN_AHEAD_MS
    : !outlook.onTime;
  if (!isAtRisk || now >= Date.parse(dueAt)) return null;
  return {
    kind: 'target_at_risk',
    key: dueAt,
    title: 'The car may not be ready in time',
    body: format => {
      const target = `${format.energy(targetWh)} by ${format.time(dueAt)}`;
      if (isStopped) {
        return `Charging was stopped by hand. For ${target} it has to start by ${format.time(latestStartAt)}.`;
      }
      const end = doneAt ? `, and be done at ${format.time(doneAt)}` : '';
      return `It will have ${format.energy(expectedWh)} of ${target}${end}.`;
    },
  };
};

const notPluggedIn: NoticeCheck = ({ now, reason, outlook }) => {
  if (reason.kind !== 'unplugged' || !outlook?.startAt) return null;
  const { startAt, dueAt, targetWh } = outlook;
  const remindAt = Math.max(
    Date.parse(startAt),
    Date.parse(dueAt) - REMIND_WITHIN_MS,
  );
  if (now < remindAt) return null;
  return {
    kind: 'not_plugged_in',
    key: dueAt,
    title: 'The car is not plugged in',
    body: format =>
      `Charging for ${format.energy(targetWh)} by ${format.time(dueAt)} would start now.`,
  };
};

/** What the site's members should know about the charger just now. */
export function chargerNotices(context: NoticeContext): ChargerNotice[] {
  return [fault, notDrawing, done, atRisk, notPluggedIn].flatMap(
    check => check(context) ?? [],
  );
}
