import { randomUUID } from 'node:crypto';
import { NEW_CHARGER } from '@noonwatt/core/charging';
import {
  type ControlStatus,
  makePlan,
  NEW_LEDGER,
  type PlanSources,
  queuedCommand,
  slotOf,
  statusAt,
  steer,
  withMessages,
  withOutcomes,
} from '@noonwatt/core/commands';
import {
  type Command,
  commandErrors,
  type CommandFailure,
  type CommandRequest,
  DEFAULT_BATTERY_SETTINGS,
} from '@noonwatt/core/contract';
import { forecastSpans } from '@noonwatt/core/forecast';
import type { SiteSetup } from '@noonwatt/core/planning';
import { pricesWithCheapTime } from '@noonwatt/core/tariffs';
import type { Instant } from '@noonwatt/core/time';
import { pricingOf } from './handlers/tariffs.ts';
import type { MemorySite } from './memory-site.ts';
import { keptFor } from './memory-state.ts';

const setups = new WeakMap<MemorySite, SiteSetup>();
const controlOf = keptFor<MemorySite, Pick<PlanSources, 'ledger'>>(() => ({
  ledger: NEW_LEDGER,
}));

/** All that users have set. Handlers change it in place. */
export function setupOf(site: MemorySite): SiteSetup {
  const { id, timezone, optimisationMode } = site.details;
  const settings = setups.get(site) ?? {
    charger: { ...NEW_CHARGER, id, schedules: [] },
    battery: DEFAULT_BATTERY_SETTINGS,
    devices: [],
    overrides: [],
  };
  const setup = Object.assign(settings, { id, timezone, optimisationMode });
  setups.set(site, setup);
  return setup;
}

function openCommands(site: MemorySite): Command[] {
  return site.gateway.commands.filter(
    ({ state }) => state === 'queued' || state === 'sent',
  );
}

function fail(command: Command, failure: CommandFailure): void {
  Object.assign(command, { state: 'failed', failure });
}

/** By id, with those failed whose time is up. */
export function commandsOf(
  site: MemorySite,
  now: Instant,
): Map<string, Command> {
  for (const command of openCommands(site)) {
    if (now < Date.parse(command.expiresAt)) continue;
    fail(
      command,
      command.state === 'sent' ? 'not_acknowledged' : 'not_delivered',
    );
  }
  return new Map(site.gateway.commands.map(command => [command.id, command]));
}

export function sourcesOf(site: MemorySite, now: Instant): PlanSources {
  const { newest: report = null, online } = site.gateway;
  const control = controlOf(site);
  const settled = withOutcomes(control.ledger, commandsOf(site, now), now);
  control.ledger = withMessages(settled, report ? [report] : []).ledger;
  const spans = forecastSpans(now);
  return {
    setup: setupOf(site),
    ledger: control.ledger,
    report,
    conditions: {
      now,
      site: site.details,
      record: site.quarters(spans.record),
      prices: pricesWithCheapTime(
        pricingOf(site, spans.prices, now),
        spans.prices,
      ),
      report: online ? report : null,
    },
  };
}

export function statusOf(site: MemorySite, now: Instant): ControlStatus {
  const sources = sourcesOf(site, now);
  return statusAt(now, makePlan(sources), sources);
}

/** There is no loop, so only a user's request sets commands going. */
export function postCommand(
  site: MemorySite,
  request: CommandRequest,
  now: Instant,
): Command {
  const { plan, ledger, report } = statusOf(site, now);
  if (!site.gateway.online || !report)
    throw commandErrors.installationOffline();
  const steering = steer({
    now,
    ledger,
    brief: plan.brief,
    report,
    request,
    newId: randomUUID,
  });
  controlOf(site).ledger = steering.ledger;
  const openFor = (slot: string): Command | undefined =>
    openCommands(site).find(command => slotOf(command) === slot);
  for (const command of steering.commands) {
    const replaced = openFor(slotOf(command.instruction));
    if (replaced) fail(replaced, 'replaced');
    site.gateway.commands.push(queuedCommand(site.id, command));
  }
  const posted = openFor(slotOf(request));
  if (!posted) throw commandErrors.noSuchTarget(request.target);
  return posted;
}
