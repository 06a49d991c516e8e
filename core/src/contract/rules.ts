import { z } from 'zod';
import { ApiError } from './api-error.ts';
import {
  idSchema,
  instantSchema,
  localTimeSchema,
  numberBetween,
  weekdaysSchema,
  wholeNumberBetween,
} from './fields.ts';
import { deviceActionSchema } from './gateway-protocol.ts';
import type { RouteTable } from './route.ts';

export const MAX_RULES_A_DEVICE = 20;
export const MAX_RULES_A_SITE = 400;
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

const ruleTriggerSchema = z.enum(
  ['surplus', 'price', 'time'],
  'Choose when the rule applies',
);
export type RuleTrigger = z.infer<typeof ruleTriggerSchema>;

const ruleTermsSchema = z.object({
  trigger: ruleTriggerSchema,
  thresholdW: wholeNumberBetween(50, 100_000).nullable(),
  priceBelow: numberBetween(-10_000, 10_000).nullable(),
  startTime: localTimeSchema.nullable(),
  /** One that is earlier than `startTime` lies on the next day. */
  endTime: localTimeSchema.nullable(),
  /** For a time rule, the days on which it starts. */
  days: weekdaysSchema.min(1, 'Choose at least one day'),
  action: deviceActionSchema,
  /** A day. */
  maxRuntimeMin: wholeNumberBetween(1, 1440).nullable(),
  enabled: z.boolean(),
});
export type RuleTerms = z.infer<typeof ruleTermsSchema>;

/** The fields that each trigger needs. */
const TRIGGER_FIELDS = {
  surplus: ['thresholdW'],
  price: ['priceBelow'],
  time: ['startTime', 'endTime'],
} as const;

function checkTrigger(rule: RuleTerms, context: z.RefinementCtx): void {
  const complain = (field: keyof RuleTerms, message: string): void =>
    context.addIssue({ code: 'custom', path: [field], message });
  for (const field of TRIGGER_FIELDS[rule.trigger]) {
    if (rule[field] === null) complain(field, 'Fill this in');
  }
  if (rule.startTime !== null && rule.startTime === rule.endTime) {
    complain('endTime', 'Choose another time than the start');
  }
}

export function withoutOtherTriggers<Terms extends Partial<RuleTerms>>(
  rule: Terms,
): Terms {
  return {
    ...rule,
    thresholdW: rule.trigger === 'surplus' ? rule.thresholdW : null,
    priceBelow: rule.trigger === 'price' ? rule.priceBelow : null,
    startTime: rule.trigger === 'time' ? rule.startTime : null,
    endTime: rule.trigger === 'time' ? rule.endTime : null,
  };
}

const terms = ruleTermsSchema.shape;

export const ruleDraftSchema = ruleTermsSchema
  .extend({
    deviceId: idSchema,
    thresholdW: terms.thresholdW.default(null),
    priceBelow: terms.priceBelow.default(null),
    startTime: terms.startTime.default(null),
    endTime: terms.endTime.default(null),
    days: terms.days.default(EVERY_DAY),
    maxRuntimeMin: terms.maxRuntimeMin.default(null),
    enabled: terms.enabled.default(true),
  })
  .overwrite(rule => ({
    ...withoutOtherTriggers(rule),
    days: [...new Set(rule.days)].sort(),
  }))
  .superRefine(checkTrigger);
export type RuleDraft = z.infer<typeof ruleDraftSchema>;

const ruleSchema = ruleTermsSchema.extend({
  id: idSchema,
  deviceId: idSchema,
  editedAt: instantSchema,
  /** Flags a conflict: the id of the later-edited rule that wins it. */
  conflictsWith: idSchema.nullable(),
});
export type Rule = z.infer<typeof ruleSchema>;

export const ruleErrors = {
  notFound: () =>
    new ApiError(404, 'rule_not_found', 'This rule no longer exists.'),
  tooMany: () =>
    new ApiError(
      409,
      'too_many_rules',
      `A device can have ${MAX_RULES_A_DEVICE} rules, and a site ${MAX_RULES_A_SITE}. Delete one first.`,
    ),
  wrongAction: () =>
    new ApiError(400, 'wrong_action', 'This kind of device cannot do that.'),
  incomplete: () =>
    new ApiError(
      400,
      'rule_incomplete',
      'A surplus rule needs a threshold, a price rule a price, and a time rule two different times.',
    ),
};

export const ruleRoutes = {
  listRules: {
    method: 'GET',
    path: 'sites/:siteId/rules',
    access: 'member',
    summary: "The rules of all the site's devices, oldest first",
    reply: z.array(ruleSchema),
  },
  addRule: {
    method: 'POST',
    path: 'sites/:siteId/rules',
    access: 'member',
    summary:
      'Have a device follow the surplus, the price or the clock. A newly discovered one is added by this',
    body: ruleDraftSchema,
    reply: ruleSchema,
  },
  updateRule: {
    method: 'PATCH',
    path: 'sites/:siteId/rules/:ruleId',
    access: 'member',
    summary: 'Change a rule, which makes it the winner of its conflicts',
    body: ruleTermsSchema.partial(),
    reply: ruleSchema,
  },
  deleteRule: {
    method: 'DELETE',
    path: 'sites/:siteId/rules/:ruleId',
    access: 'member',
    summary: 'Delete a rule, and undo what it is doing',
  },
} as const satisfies RouteTable;
