import { min } from 'd3-array';
import type { CarRates, ChargerSetup } from '../types.ts';

/** 16 A on one phase: the slowest that a wall charger commonly is. */
const SLOW_CHARGER_W = 3680;

/** Until an owner has entered a limit, a guess must not slow the charger down. */
export function isUncapped({
  powerConfirmed,
  gridLimitW,
}: ChargerSetup): boolean {
  return !powerConfirmed && gridLimitW === null;
}

/** The most that the car is expected to take. Plans are made for this. */
export function fullPowerW(charger: ChargerSetup, { rateW }: CarRates): number {
  if (rateW === null) return charger.maxPowerW;
  return isUncapped(charger) ? rateW : Math.min(rateW, charger.maxPowerW);
}

/**
 * What a deadline may count on. Until the car has shown its rate in this stay, it
 * may be the slowest of the recent ones. A faster one then starts early, shows
 * within a minute what it takes, and goes back to waiting.
 */
export function surePowerW(charger: ChargerSetup, rates: CarRates): number {
  const fullW = fullPowerW(charger, rates);
  if (rates.bestRateW !== null) return fullW;
  const slowestW = Math.min(
    charger.powerConfirmed
      ? fullW
      : Math.max(SLOW_CHARGER_W, charger.minPowerW),
    min(rates.earlierRatesW ?? [], rateW => rateW) ?? Infinity,
  );
  return Math.min(fullW, Math.max(slowestW, rates.mostDrawnW ?? 0));
}
