import { randomUUID } from 'node:crypto';
import { sitePlanOf } from '@noonwatt/core/control-loop';
import {
  planErrors,
  type planRoutes,
  type SitePlan,
} from '@noonwatt/core/contract';
import { forecastHours } from '@noonwatt/core/forecast';
import { newOverride, replacedBy } from '@noonwatt/core/planning';
import type { Instant } from '@noonwatt/core/time';
import { setupOf, sourcesOf, statusOf } from '../control.ts';
import type { HandlersOf } from '../handler.ts';
import type { MemorySite } from '../memory-site.ts';

const planAt = (site: MemorySite, now: Instant): SitePlan =>
  sitePlanOf(statusOf(site, now).plan);

export const planHandlers: HandlersOf<typeof planRoutes> = {
  getPlan: ({ site, now }) => planAt(site, now),

  getForecast: ({ site, now }) =>
    forecastHours(sourcesOf(site, now).conditions),

  setOptimisationMode({ site, now, body }) {
    site.details.optimisationMode = body.optimisationMode;
    return planAt(site, now);
  },

  overrideBlock({ site, now, body }) {
    const setup = setupOf(site);
    const override = newOverride(body, randomUUID(), { now, setup });
    const replaced = replacedBy(override, setup.overrides);
    setup.overrides = [
      ...setup.overrides.filter(each => !replaced.includes(each)),
      override,
    ];
    return planAt(site, now);
  },

  undoOverride({ site, now, overrideId }) {
    const { overrides } = setupOf(site);
    const place = overrides.findIndex(({ id }) => id === overrideId);
    if (place === -1) throw planErrors.overrideNotFound();
    overrides.splice(place, 1);
    return planAt(site, now);
  },
};
