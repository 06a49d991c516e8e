import { randomUUID } from 'node:crypto';
import { ruleErrors, type ruleRoutes } from '@noonwatt/core/contract';
import {
  changeRule,
  type DeviceRule,
  listOfRules,
  newRule,
  ruleOf,
} from '@noonwatt/core/planning';
import type { HandlersOf } from '../handler.ts';
import type { MemorySite } from '../memory-site.ts';
import { addIfNew, devicesOf, findDevice } from './devices.ts';

const rulesOf = (site: MemorySite): DeviceRule[] =>
  devicesOf(site).flatMap(({ rules }) => rules);

function findRule(site: MemorySite, ruleId: string): DeviceRule {
  const rule = rulesOf(site).find(({ id }) => id === ruleId);
  if (!rule) throw ruleErrors.notFound();
  return rule;
}

export const ruleHandlers: HandlersOf<typeof ruleRoutes> = {
  listRules: ({ site }) => listOfRules(rulesOf(site)),

  addRule({ site, now, body }) {
    addIfNew(site, body);
    const { kind, rules } = findDevice(site, body.deviceId);
    const rule = newRule(body, randomUUID(), {
      now,
      kind,
      rules: rulesOf(site),
    });
    rules.push(rule);
    return ruleOf(rule, rules);
  },

  updateRule({ site, now, ruleId, body }) {
    const rule = findRule(site, ruleId);
    const { kind, rules } = findDevice(site, rule.deviceId);
    Object.assign(
      rule,
      changeRule(rule, body, { now, kind, rules: rulesOf(site) }),
    );
    return ruleOf(rule, rules);
  },

  deleteRule({ site, ruleId }) {
    const device = findDevice(site, findRule(site, ruleId).deviceId);
    device.rules = device.rules.filter(({ id }) => id !== ruleId);
  },
};
