import type { GatewayMessage } from '../contract/index.ts';
import type { Instant } from '../time/index.ts';

export type ChargerReading = Pick<
  NonNullable<GatewayMessage['charger']>,
  'state' | 'sessionWh'
> & { at: Instant };

/** One stay of a car at the charger. */
export interface Stay {
  pluggedInAt: Instant;
  unpluggedAt: Instant | null;
  energyWh: number;
}

/**
 * Follows a charger's own counter, which cannot be taken at its word: some
 * restart it after a pause, some show the last car's figure at first, and some
 * read zero for a moment.
 */
export interface SessionMeter {
  /** The present stay, or else the last. */
  stay: Stay | null;
  counterWh: number;
  /** Until it has risen, the counter may be left over from the last stay. */
  hasRisen: boolean;
  /** What the counter read before it fell to zero, until it moves again. */
  beforeZeroWh: number | null;
}

export const NEW_SESSION_METER: SessionMeter = {
  stay: null,
  counterWh: 0,
  hasRisen: false,
  beforeZeroWh: null,
};

/** A smaller step back is rounding in the charger, not a new count. */
const RESTART_BELOW_SHARE = 0.9;
/** The last car may have taken this much more after its last reading. */
const LEFT_OVER_TOLERANCE = 0.05;

export function openStay({ stay }: SessionMeter): Stay | null {
  return stay?.unpluggedAt === null ? stay : null;
}

function plugIn(meter: SessionMeter, reading: ChargerReading): SessionMeter {
  const isLeftOver =
    Math.abs(reading.sessionWh - meter.counterWh) <=
    meter.counterWh * LEFT_OVER_TOLERANCE;
  return {
    ...NEW_SESSION_METER,
    stay: {
      pluggedInAt: reading.at,
      unpluggedAt: null,
      energyWh: isLeftOver ? 0 : reading.sessionWh,
    },
    counterWh: reading.sessionWh,
  };
}

function count(meter: SessionMeter, stay: Stay, readWh: number): SessionMeter {
  const { counterWh, hasRisen, beforeZeroWh } = meter;
  if (readWh > counterWh) {
    const carriesOn = beforeZeroWh !== null && readWh >= beforeZeroWh;
    const addedWh = readWh - (carriesOn ? beforeZeroWh : counterWh);
    return {
      stay: { ...stay, energyWh: stay.energyWh + addedWh },
      counterWh: readWh,
      hasRisen: true,
      beforeZeroWh: null,
    };
  }
  if (readWh >= counterWh * RESTART_BELOW_SHARE) return meter;
  return {
    stay: { ...stay, energyWh: (hasRisen ? stay.energyWh : 0) + readWh },
    counterWh: readWh,
    hasRisen,
    beforeZeroWh: hasRisen && readWh === 0 ? counterWh : null,
  };
}

function unplug(meter: SessionMeter, reading: ChargerReading): SessionMeter {
  const counterWh = reading.sessionWh || meter.counterWh;
  const stay = openStay(meter);
  if (!stay) return { ...meter, counterWh };
  // A charger that keeps its figure shows the car's last seconds only now.
  const hasFinalFigure = meter.hasRisen && reading.sessionWh > meter.counterWh;
  const counted = hasFinalFigure ? count(meter, stay, counterWh).stay : null;
  return {
    ...meter,
    stay: { ...(counted ?? stay), unpluggedAt: reading.at },
    counterWh,
  };
}

function trackSession(
  meter: SessionMeter,
  reading: ChargerReading,
): SessionMeter {
  // A faulty charger cannot say whether there is a car.
  if (reading.state === 'fault') return meter;
  if (reading.state === 'idle') return unplug(meter, reading);
  const stay = openStay(meter);
  return stay ? count(meter, stay, reading.sessionWh) : plugIn(meter, reading);
}

/** Every stay that a run of readings begins, adds to or ends. */
export function trackSessions(
  from: SessionMeter,
  readings: readonly ChargerReading[],
): { meter: SessionMeter; stays: Stay[] } {
  const stays = new Map<Instant, Stay>();
  let meter = from;
  for (const reading of readings) {
    const before = meter.stay;
    meter = trackSession(meter, reading);
    if (meter.stay && meter.stay !== before) {
      stays.set(meter.stay.pluggedInAt, meter.stay);
    }
  }
  return { meter, stays: [...stays.values()] };
}
