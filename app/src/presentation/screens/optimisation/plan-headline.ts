import type { PlanBlock, SitePlan } from '@noonwatt/core/contract';
import {
  conditionOf,
  explainBlock,
  nameBlock,
  type Wording,
} from './block-words';

/** Names only what this site has. */
function adviceFor({ hasCharger, hasBattery }: Wording['site']): string {
  const add = hasCharger
    ? 'Add a charging schedule, or a rule for a device.'
    : 'Add a rule for a device, to run it at the best times.';
  return hasBattery
    ? `${add} The battery is planned once its size is entered.`
    : add;
}

function explainNoAction(
  waiting: PlanBlock | undefined,
  wording: Wording,
): { title: string; detail: string } {
  return waiting
    ? {
        title: "The car's plan is waiting",
        detail: `${explainBlock(waiting, wording)}.`,
      }
    : { title: 'Nothing is planned', detail: adviceFor(wording.site) };
}

/** What the site is doing by the plan now, or will do next. */
export function planHeadline(
  { optimisationMode, blocks }: SitePlan,
  wording: Wording,
): { eyebrow: string; title: string; detail?: string } {
  const { format, now } = wording;
  if (optimisationMode === 'manual') {
    return {
      eyebrow: 'Manual',
      title: 'The plan is shown, not run',
      detail:
        "Charging schedules wait too. Rules, overrides and the charger's priority still apply.",
    };
  }
  const ahead = blocks.filter(({ end }) => Date.parse(end) > now);
  const runnable = ahead.filter(block => !conditionOf(block, wording));
  const next =
    runnable.find(({ target }) => target !== 'device') ?? runnable[0];
  if (!next)
    return { eyebrow: 'Automatic', ...explainNoAction(ahead[0], wording) };
  const isRunning = Date.parse(next.start) <= now;
  const when = isRunning
    ? `until ${format.dayTime(next.end, now)}`
    : `from ${format.dayTime(next.start, now)}`;
  return {
    eyebrow: isRunning ? 'Right now' : 'Up next',
    title: `${nameBlock(next, wording)} ${when}`,
    detail: `${explainBlock(next, wording)}.`,
  };
}
