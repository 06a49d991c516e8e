import { dragChart } from '../../chromium/chart-gestures.ts';
import type { Scenes } from '../scene.ts';

export const historyScenes: Scenes = {
  history: {
    async play({ phone, shoot }) {
      await phone.tap('History');
      await shoot('history-today');
      await phone.tap('Previous day');
      await dragChart(phone, 0.2, 0.56);
      await shoot('history-drag');
      await phone.tap('Minute');
      await shoot('history-minutes');
      await phone.tap('Yesterday');
      await shoot('history-calendar');
      await phone.tap('Close');
      await phone.tap('Day');
      await phone.tap('Previous month');
      await shoot('history-month');
      await phone.tap('By device');
      await shoot('history-devices');
      await phone.tap('Energy flows');
      await phone.tap('Month');
      await phone.tap('Previous year');
      await shoot('history-year');
      await phone.text('Lowest day').scrollIntoViewIfNeeded();
      await shoot('history-year-map');
      await phone.tap('All time');
      await shoot('history-all-time');
    },
  },
  'history-business': {
    site: 'works',
    async play({ phone, shoot }) {
      await phone.tap('History');
      await phone.tap('1 week');
      await phone.tap('By device');
      await shoot('history-business');
    },
  },
};
