import {
  type ChargerNotice,
  chargerNotices,
  openStay,
} from '../charging/index.ts';
import {
  commandErrors,
  type CommandRequest,
  DEFAULT_CHARGER_SETTINGS,
  type GatewayMessage,
} from '../contract/index.ts';
import { decide, type Decision, instructionsOf } from '../control/index.ts';
import type { Plan, SiteSetup } from '../planning/index.ts';
import type { Instant } from '../time/index.ts';
import { checkRequest, slotOf } from './command.ts';
import {
  forget,
  issue,
  needsCommand,
  NOTHING_DELIVERED,
  observe,
  type PendingCommand,
} from './delivery.ts';
import { withoutEnded, withRequest } from './holds.ts';
import { holdsInForce, type Ledger, situationOf } from './ledger.ts';
import { isSameJson } from './same-json.ts';

/** What control needs of the settings and the plan. */
export type Brief = Pick<Plan, 'agenda' | 'outlook'> & { setup: SiteSetup };

interface Moment {
  now: Instant;
  ledger: Ledger;
  brief: Brief;
  report: GatewayMessage;
  /** What a user has just asked for. */
  request?: CommandRequest;
}

interface SteerInput extends Moment {
  /** The gateway was away or has restarted. */
  cameBack?: boolean;
  newId: () => string;
}

interface Steering {
  ledger: Ledger;
  decision: Decision;
  commands: PendingCommand[];
}

export function decisionAt(moment: Moment): Decision {
  const { now, ledger, brief, report, request } = moment;
  const situation = situationOf(ledger, brief.setup, now);
  return decide({
    ...situation,
    holds: request
      ? withRequest(situation.holds, request, now)
      : situation.holds,
    report,
    agenda: brief.agenda,
    state: ledger.decider,
  });
}

function dispatch(
  { now, ledger, report, request, cameBack, newId }: SteerInput,
  decision: Decision,
): Pick<Ledger, 'deliveries'> & Pick<Steering, 'commands'> {
  const deliveries = { ...ledger.deliveries };
  for (const [slot, delivery] of Object.entries(deliveries)) {
    deliveries[slot] = cameBack
      ? forget(delivery)
      : observe(delivery, report, now);
  }
  const commands: PendingCommand[] = [];
  for (const instruction of instructionsOf(decision)) {
    const slot = slotOf(instruction);
    const delivery = deliveries[slot] ?? NOTHING_DELIVERED;
    const asked = request && slotOf(request) === slot ? request : null;
    // A user always gets a command to watch, but a double tap is one.
    const goesOut = asked
      ? !isSameJson(asked, delivery.pending?.request)
      : needsCommand(delivery, instruction, now);
    if (!goesOut) continue;
    const command = {
      id: newId(),
      instruction,
      request: asked,
      createdAt: now,
    };
    deliveries[slot] = issue(delivery, command);
    commands.push(command);
  }
  return { deliveries, commands };
}

/** Decides for every target, and gives the commands that this calls for. */
export function steer(input: SteerInput): Steering {
  const { ledger, report, request } = input;
  if (request) checkRequest(request, report);
  const decision = decisionAt(input);
  const { deliveries, commands } = dispatch(input, decision);
  if (
    request &&
    !isSameJson(request, deliveries[slotOf(request)]?.pending?.request)
  ) {
    throw commandErrors.noSuchTarget(request.target);
  }
  const holds = withoutEnded(ledger.holds, decision.endedHolds);
  return {
    ledger: { ...ledger, deliveries, holds, decider: decision.state },
    decision,
    commands,
  };
}

/** What the car draws when nothing holds it back, as far as that is known. */
export function carPowerW({ decider }: Ledger, brief: Brief | null): number {
  const { maxPowerW } = brief?.setup.charger ?? DEFAULT_CHARGER_SETTINGS;
  return decider.charger.bestRateW ?? decider.charger.rateW ?? maxPowerW;
}

/** What of the ledger a plan rests on. */
function planBasis(ledger: Ledger): unknown[] {
  const stay = openStay(ledger.meter);
  return [
    stay?.pluggedInAt,
    holdsInForce(ledger),
    ledger.decider.charger.rateW,
  ];
}

/** Whether a plan made for `before` no longer fits `after`. */
export function outdatesPlan(before: Ledger, after: Ledger): boolean {
  return !isSameJson(planBasis(before), planBasis(after));
}

/** Whether the plan's target is met, or it has nothing for one that is due. */
export function hasPlanRunOut(
  { ledger, decision }: Steering,
  { outlook }: Brief,
): boolean {
  const energyWh = openStay(ledger.meter)?.energyWh ?? 0;
  return (
    energyWh >= (outlook?.targetWh ?? Infinity) ||
    decision.charger?.reason.kind === 'planning'
  );
}

/** The notices that did not apply at the last look. */
export function takeNotices(
  { ledger, decision }: Steering,
  { setup, outlook }: Brief,
  now: Instant,
): { ledger: Ledger; notices: ChargerNotice[] } {
  if (!decision.charger) return { ledger, notices: [] };
  const applying = chargerNotices({
    now,
    reason: decision.charger.reason,
    stay: openStay(ledger.meter),
    outlook: setup.optimisationMode === 'auto' ? outlook : null,
    noticed: ledger.noticed,
  });
  const noticed = Object.fromEntries(
    applying.map(({ kind, key }) => [kind, key]),
  );
  return {
    ledger: { ...ledger, noticed },
    notices: applying.filter(({ kind, key }) => ledger.noticed[kind] !== key),
  };
}
