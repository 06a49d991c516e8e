import { MINUTE } from '@noonwatt/core/time';
import type { Phone } from '../../chromium/phone.ts';
import type { Scenes } from '../scene.ts';

async function scrollTo(phone: Phone, text: RegExp): Promise<void> {
  await phone.text(text).evaluate(element => {
    element.style.scrollMargin = '16px';
    element.scrollIntoView();
  });
}

export const chargerScenes: Scenes = {
  charger: {
    async play({ phone, stage, shoot }) {
      await stage.pass(20 * MINUTE);
      await phone.tap('Charger');
      await shoot('charger');
      await scrollTo(phone, /^Plan$/);
      await shoot('charger-plan');
      await scrollTo(phone, /^Schedules$/);
      await shoot('charger-schedules');
      await phone.tap('Add schedule');
      await shoot('charger-schedule');
      await scrollTo(phone, /^Preview$/);
      await shoot('charger-schedule-preview');
      await phone.tap('Back');
      await phone.tap('Charger settings');
      await shoot('charger-settings');
      await phone.tap('Back');
      await phone.tap('Charging sessions');
      await shoot('charger-sessions');
      await phone.tap('May');
      await shoot('charger-sessions-month');
    },
  },
  'charger-commands': {
    async play({ phone, stage, shoot }) {
      await phone.tap('Charger');
      await phone.tap('Stop');
      await shoot('charger-stop-warning');
      await phone.tap('Stop anyway');
      await shoot('charger-pending');
      await stage.pass();
      await stage.pass();
      await shoot('charger-stopped');
      await phone.tap('Back to automatic');
      await stage.pass();
    },
  },
  'charger-states': {
    async play({ phone, stage, site, shoot }) {
      const { charger } = site.house;
      if (!charger) throw new Error('The home has no charger.');
      await phone.tap('Charger');
      charger.hasFault = true;
      await stage.pass();
      await shoot('charger-fault');
      charger.hasFault = false;
      charger.unplug();
      await stage.pass();
      await shoot('charger-away');
      charger.plugIn();
      await stage.pass();
      site.gateway.linkUp = false;
      await stage.pass(3 * MINUTE);
      await shoot('charger-offline');
      site.gateway.linkUp = true;
      await stage.pass();
    },
  },
  'charger-warnings': {
    async play({ phone, stage, site: { owner, siteId }, shoot }) {
      const { api } = owner;
      const { id: scheduleId } = await api.addSchedule({
        siteId,
        body: { readyBy: '18:00', targetKwh: 60, mode: 'cheap' },
      });
      await stage.pass();
      await phone.tap('Charger');
      await shoot('charger-late');
      await api.setOptimisationMode({
        siteId,
        body: { optimisationMode: 'manual' },
      });
      await stage.pass();
      await shoot('charger-manual');
      await phone.tap('Switch to automatic');
      await api.deleteSchedule({ siteId, scheduleId });
      await stage.pass(MINUTE);
      await phone.tap('Fastest');
      await scrollTo(phone, /^Schedules$/);
      await shoot('charger-fastest');
      await phone.tap('Use them again');
      await stage.pass(MINUTE);
    },
  },
  'charger-none': {
    site: 'flat',
    async play({ phone, shoot }) {
      await phone.tap('Charger');
      await shoot('charger-none');
    },
  },
};
