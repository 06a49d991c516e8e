import { group, max, sort } from 'd3-array';
import {
  ACTIONS_BY_KIND,
  MAX_RULES_A_DEVICE,
  MAX_RULES_A_SITE,
  type Rule,
  type RuleDraft,
  ruleDraftSchema,
  ruleErrors,
  type RuleTerms,
} from '../../contract/index.ts';
import type { DeviceKind } from '../../energy/index.ts';
import { type Instant, toIso } from '../../time/index.ts';
import type { SavedRule } from '../types.ts';
import { winnerOver } from './rule-order.ts';

export type DeviceRule = SavedRule & Pick<Rule, 'deviceId'>;

export interface RuleEdit {
  now: Instant;
  /** Of the rule's device. */
  kind: DeviceKind;
  /** All of the site's, as they were. */
  rules: DeviceRule[];
}

function stamped(
  draft: RuleDraft,
  { now, kind, rules }: RuleEdit,
): RuleDraft & Pick<SavedRule, 'editedAt'> {
  if (!ACTIONS_BY_KIND[kind].includes(draft.action))
    throw ruleErrors.wrongAction();
  // Later than every other edit, even when the servers' clocks disagree.
  const lastEditAt = max(rules, ({ editedAt }) => editedAt) ?? 0;
  return { ...draft, editedAt: Math.max(now, lastEditAt + 1) };
}

export function newRule(
  draft: RuleDraft,
  id: string,
  edit: RuleEdit,
): DeviceRule {
  const siblings = edit.rules.filter(
    ({ deviceId }) => deviceId === draft.deviceId,
  );
  if (
    siblings.length >= MAX_RULES_A_DEVICE ||
    edit.rules.length >= MAX_RULES_A_SITE
  ) {
    throw ruleErrors.tooMany();
  }
  const rule = stamped(draft, edit);
  return { ...rule, id, createdAt: rule.editedAt };
}

export function changeRule(
  rule: DeviceRule,
  change: Partial<RuleTerms>,
  edit: RuleEdit,
): DeviceRule {
  const draft = ruleDraftSchema.safeParse({ ...rule, ...change }).data;
  if (!draft) throw ruleErrors.incomplete();
  return { ...rule, ...stamped(draft, edit) };
}

/** As the API tells of it. `siblings` are the rules of its device. */
export function ruleOf(rule: DeviceRule, siblings: SavedRule[]): Rule {
  return {
    id: rule.id,
    ...ruleDraftSchema.parse(rule),
    editedAt: toIso(rule.editedAt),
    conflictsWith: winnerOver(rule, siblings)?.id ?? null,
  };
}

export function listOfRules(rules: DeviceRule[]): Rule[] {
  const byDevice = group(rules, ({ deviceId }) => deviceId);
  return sort(rules, ({ createdAt }) => createdAt).map(rule =>
    ruleOf(rule, byDevice.get(rule.deviceId) ?? []),
  );
}
