import { randomUUID } from 'node:crypto';
import {
  changeCharger,
  changeSchedule,
  type MeteredStay,
  newSchedule,
  priceSessions,
  priorityForSchedules,
  scheduleAt,
  sessionRows,
  spanOfStays,
} from '@noonwatt/core/charging';
import {
  chargerOf,
  previewSchedule,
  runningStays,
} from '@noonwatt/core/control-loop';
import {
  type Charger,
  chargerErrors,
  type chargerRoutes,
  type ChargeSchedule,
  type ChargeSession,
  MAX_SCHEDULES_A_SITE,
} from '@noonwatt/core/contract';
import { wholeDaysAround } from '@noonwatt/core/energy';
import type { Schedule } from '@noonwatt/core/planning';
import { pricesBetween } from '@noonwatt/core/tariffs';
import {
  contains,
  type Instant,
  type Interval,
  resolveRange,
} from '@noonwatt/core/time';
import { pastSessions } from '../../simulator/past-sessions.ts';
import { setupOf, sourcesOf, statusOf } from '../control.ts';
import type { Call, HandlersOf } from '../handler.ts';
import type { MemorySite } from '../memory-site.ts';
import { pricingOf } from './tariffs.ts';

function priced(
  site: MemorySite,
  stays: MeteredStay[],
  now: Instant,
): ChargeSession[] {
  if (stays.length === 0) return [];
  const span = wholeDaysAround(spanOfStays(stays, now), site.details.timezone);
  const prices = pricesBetween(pricingOf(site, span, now), span);
  return priceSessions(stays, { now, record: site.quarters(span), prices });
}

function chargerNow(site: MemorySite, now: Instant): Charger {
  const status = statusOf(site, now);
  const [session = null] = priced(
    site,
    runningStays(status.controlState, status.plan.controlPlan),
    now,
  );
  return chargerOf(status, session);
}

/** Those that began within an interval, newest first. */
export function sessionsIn(
  site: MemorySite,
  interval: Interval,
  now: Instant,
): ChargeSession[] {
  const { controlState, plan } = statusOf(site, now);
  const past = pastSessions(site.spec, { start: site.recordedFrom, end: now });
  const stays = [
    ...past,
    ...runningStays(controlState, plan.controlPlan),
  ].filter(stay => stay.energyWh > 0 && contains(interval, stay.pluggedInAt));
  return priced(site, stays.reverse(), now);
}

function listSessions({
  site,
  query,
  now,
}: Call<'listChargeSessions'>): ChargeSession[] {
  return sessionsIn(site, resolveRange(query, site.details.timezone), now);
}

function describe(
  site: MemorySite,
  schedule: Schedule,
  now: Instant,
): ChargeSchedule {
  const { id: chargerId, timezone } = site.details;
  return { id: schedule.id, chargerId, ...scheduleAt(schedule, now, timezone) };
}

function save(
  site: MemorySite,
  schedule: Schedule,
  now: Instant,
): ChargeSchedule {
  const { charger } = setupOf(site);
  if (schedule.enabled)
    charger.priority = priorityForSchedules(charger.priority);
  charger.schedules.push(schedule);
  charger.schedules.sort((a, b) => a.readyBy.localeCompare(b.readyBy));
  return describe(site, schedule, now);
}

function takeOut(site: MemorySite, scheduleId: string): Schedule {
  const { charger } = setupOf(site);
  const schedule = charger.schedules.find(({ id }) => id === scheduleId);
  if (!schedule) throw chargerErrors.scheduleNotFound();
  charger.schedules = charger.schedules.filter(other => other !== schedule);
  return schedule;
}

export const chargerHandlers: HandlersOf<typeof chargerRoutes> = {
  getCharger: ({ site, now }) => chargerNow(site, now),

  updateCharger({ site, role, body, now }) {
    const { charger } = setupOf(site);
    Object.assign(charger, changeCharger(charger, body, role));
    return chargerNow(site, now);
  },

  listSchedules: ({ site, now }) =>
    setupOf(site).charger.schedules.map(each => describe(site, each, now)),

  addSchedule({ site, body, now }) {
    if (setupOf(site).charger.schedules.length >= MAX_SCHEDULES_A_SITE) {
      throw chargerErrors.tooManySchedules();
    }
    const schedule = newSchedule(body, now, site.details.timezone);
    return save(site, { ...schedule, id: randomUUID() }, now);
  },

  previewSchedule: ({ site, body, now }) =>
    previewSchedule(body, sourcesOf(site, now)),

  updateSchedule({ site, scheduleId: id, body, now }) {
    const changed = changeSchedule(
      takeOut(site, id),
      body,
      now,
      site.details.timezone,
    );
    return save(site, { ...changed, id }, now);
  },

  deleteSchedule: ({ site, scheduleId }) => takeOut(site, scheduleId),

  listChargeSessions: listSessions,

  exportChargeSessions: call =>
    sessionRows(call.site.details, listSessions(call))
      .map(row => `${row.join()}\r\n`)
      .join(''),
};
