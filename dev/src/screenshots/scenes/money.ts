import type { Phone } from '../../chromium/phone.ts';
import type { Scenes } from '../scene.ts';

async function openTariffs(phone: Phone): Promise<void> {
  await phone.tap('Settings');
  await phone.tap('Tariff and currency');
}

export const moneyScenes: Scenes = {
  savings: {
    async play({ phone, shoot }) {
      await phone.tap('Savings');
      await shoot('savings');
    },
  },
  tariffs: {
    async play({ phone, shoot }) {
      await openTariffs(phone);
      await shoot('tariffs');
      await phone.tap('Add a tariff');
      await shoot('tariff-dynamic');
    },
  },
  'tariff-bands': {
    site: 'shop',
    async play({ phone, shoot }) {
      await openTariffs(phone);
      await phone.tap('Edit');
      await shoot('tariff-bands');
    },
  },
  'first-tariff': {
    site: 'flat',
    async play({ phone, shoot }) {
      await phone.tap('Savings');
      await shoot('savings-no-tariff');
      await phone.tap('Add a tariff');
      await phone.page.getByLabel('Import price').fill('25,18');
      await shoot('tariff-in-cents');
    },
  },
};
