import { randomUUID } from 'node:crypto';
import { queuedCommand, slotOf } from '@noonwatt/core/commands';
import {
  type ControlStatus,
  defaultControlPlan,
  makePlan,
  INITIAL_CONTROL_STATE,
  type PlanSources,
  statusAt,
  controlStep,
  withMessages,
  withOutcomes,
} from '@noonwatt/core/control-loop';
import {
  type Command,
  commandErrors,
  type CommandFailure,
  type CommandRequest,
} from '@noonwatt/core/contract';
import { forecastSpans } from '@noonwatt/core/forecast';
import type { SiteSetup } from '@noonwatt/core/planning';
import { pricesWithCheapTime } from '@noonwatt/core/tariffs';
import type { Instant } from '@noonwatt/core/time';
import { pricingOf } from './handlers/tariffs.ts';
import type { MemorySite } from './memory-site.ts';
import { keptFor } from './memory-state.ts';

const setups = new WeakMap<MemorySite, SiteSetup>();
const controlOf = keptFor<MemorySite, Pick<PlanSources, 'controlState'>>(
  () => ({
    controlState: INITIAL_CONTROL_STATE,
  }),
);

/** All that users have set. Handlers change it in place. */
export function setupOf(site: MemorySite): SiteSetup {
  const { id, timezone, optimisationMode } = site.details;
  const settings = setups.get(site) ?? defaultControlPlan(id).setup;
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
  const settled = withOutcomes(
    control.controlState,
    commandsOf(site, now),
    now,
  );
  control.controlState = withMessages(
    settled,
    report ? [report] : [],
  ).controlState;
  const spans = forecastSpans(now);
  return {
    setup: setupOf(site),
    controlState: control.controlState,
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
  const { plan, controlState, report } = statusOf(site, now);
  if (!site.gateway.online || !report)
    throw commandErrors.installationOffline();
  const step = controlStep({
    now,
    controlState,
    controlPlan: plan.controlPlan,
    report,
    request,
    newId: randomUUID,
  });
  controlOf(site).controlState = step.controlState;
  const openFor = (slot: string): Command | undefined =>
    openCommands(site).find(command => slotOf(command) === slot);
  for (const command of step.commands) {
    const replaced = openFor(slotOf(command.instruction));
    if (replaced) fail(replaced, 'replaced');
    site.gateway.commands.push(queuedCommand(site.id, command));
  }
  const posted = openFor(slotOf(request));
  if (!posted) throw commandErrors.noSuchTarget(request.target);
  return posted;
}
