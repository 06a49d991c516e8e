import type { Scenes } from '../scene.ts';

export const devicesScenes: Scenes = {
  devices: {
    async play({ phone, shoot }) {
      await phone.tap('Devices');
      await shoot('devices');
      await phone.tap('Boiler');
      await shoot('device');
      await phone.tap('On when surplus is above 1.8 kW');
      await shoot('rule-editor');
    },
  },
  'heat-pump': {
    async play({ phone, shoot }) {
      await phone.tap('Devices');
      await phone.tap('Heat pump');
      await shoot('heat-pump');
      await phone.tap('Add rule');
      await phone.page
        .getByLabel('When', { exact: true })
        .selectOption('At set times');
      await shoot('rule-editor-time');
    },
  },
  'add-device': {
    async play({ phone, shoot }) {
      await phone.tap('Devices');
      await phone.tap('Add device');
      await shoot('add-device');
      await phone.tap('dishwasher');
      await phone.page.getByLabel('Name', { exact: true }).fill('Dishwasher');
      await phone.page.getByLabel('Kind').selectOption('Metered appliance');
      await shoot('name-device');
    },
  },
  'no-devices': {
    site: 'flat',
    async play({ phone, shoot }) {
      await phone.tap('Devices');
      await shoot('devices-empty');
    },
  },
};
