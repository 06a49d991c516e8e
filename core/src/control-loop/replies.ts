import type {
  Battery,
  ChargePlan,
  Charger,
  ChargeSession,
  Device,
  DeviceDetails,
  SitePlan,
} from '../contract/index.ts';
import { toIso } from '../time/index.ts';
import type { ControlStatus } from './status.ts';
import type { StoredPlan } from './stored-plan.ts';

// The plan and each target, as the API tells of them.

export function sitePlanOf({ controlPlan, display }: StoredPlan): SitePlan {
  return {
    madeAt: toIso(display.madeAt),
    optimisationMode: controlPlan.setup.optimisationMode,
    blocks: display.blocks,
    outlook: controlPlan.outlook,
  };
}

export function chargePlanOf({ controlPlan, display }: StoredPlan): ChargePlan {
  return {
    outlook: controlPlan.outlook,
    blocks: display.blocks.filter(({ target }) => target === 'charger'),
    timeline: display.timeline,
  };
}

export function chargerOf(
  status: ControlStatus,
  session: ChargeSession | null,
): Charger {
  const { holds, report, decision } = status;
  const { setup } = status.plan.controlPlan;
  const { schedules, marginMs, ...settings } = setup.charger;
  const decided = decision?.charger;
  return {
    ...settings,
    siteId: setup.id,
    state: report?.charger?.state ?? null,
    reason: decided?.reason ?? null,
    powerW: report?.charger?.powerW ?? 0,
    sessionWh: session?.energyWh ?? 0,
    hold: holds.charger,
    shouldCharge:
      session !== null && decided?.instruction?.payload.action === 'start',
    isLimited: decided?.isLimited ?? false,
    optimisationMode: setup.optimisationMode,
    hasCheapTime: status.plan.display.hasCheapTime,
    session,
    plan: chargePlanOf(status.plan),
  };
}

export function batteryOf({
  plan,
  report,
  holds,
  decision,
}: ControlStatus): Battery {
  const { setup } = plan.controlPlan;
  const { capacityKwh, maxPowerW, reserveSoc } = setup.battery;
  return {
    siteId: setup.id,
    capacityKwh,
    maxPowerW,
    reserveSoc,
    mode: holds.battery?.action ?? 'auto',
    targetSoc: holds.battery?.targetSoc ?? null,
    soc: report?.soc ?? null,
    powerW: report?.batteryW ?? null,
    reason: decision?.battery?.reason ?? null,
  };
}

export function deviceOf(
  {
    id,
    siteId,
    key,
    kind,
    name,
  }: DeviceDetails & Pick<Device, 'id' | 'siteId'> & { key: string | null },
  { report, decision }: ControlStatus,
  todayWh: number | null,
): Device {
  const reported = report?.devices.find(each => each.id === key);
  const decided = decision?.devices[id];
  return {
    id,
    siteId,
    kind,
    name,
    isOn: reported?.isOn ?? null,
    powerW: reported?.powerW ?? null,
    todayWh,
    controllable: kind !== 'appliance_meter',
    action: decided?.instruction?.payload.action ?? null,
    reason: decided?.reason ?? null,
  };
}
