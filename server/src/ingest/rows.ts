import { toIso } from '@noonwatt/core/time';
import type { Delivery } from './delivery.ts';
import type { Slots } from './device-slots.ts';
import type { TimedMessage } from './screen-messages.ts';

/** PostgreSQL's `real` refuses a number too near zero, instead of rounding it. */
function real(value: number | undefined): number | undefined {
  return value !== undefined && Math.fround(value) === 0 ? 0 : value;
}

/** A row of `samples`. Holes in `device_w` become nulls in JSON. */
export function sampleRow(
  siteId: string,
  slots: Slots,
  { at, message }: TimedMessage,
): object {
  const deviceW: (number | undefined)[] = [];
  for (const { id, powerW } of message.devices) {
    const slot = slots.get(id);
    if (slot) deviceW[slot - 1] = real(powerW);
  }
  return {
    site_id: siteId,
    ts: toIso(at),
    grid_w: real(message.gridW),
    solar_w: real(message.solarW),
    battery_w: real(message.batteryW),
    soc: real(message.soc),
    charger_w: real(message.charger?.powerW),
    charger_state: message.charger?.state,
    session_wh: real(message.charger?.sessionWh),
    device_w: deviceW,
  };
}

/** That a gateway was heard and, if a site keeps it, its newest message. */
export function contactRow(
  { gateway, receivedAt, messages: [newest] }: Delivery,
  siteId: string | undefined,
): object {
  const message = newest?.message;
  return {
    gateway_id: gateway.id,
    site_id: siteId,
    received_ms: receivedAt,
    solar: (message?.solarW ?? 0) > 0,
    battery: (message?.batteryW ?? message?.soc) !== undefined,
    charger: message?.charger !== undefined,
    newest_ms: newest?.at,
    message: siteId && message,
  };
}
