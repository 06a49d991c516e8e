import { dragChart, tapChart } from '../../chromium/chart-gestures.ts';
import type { Phone } from '../../chromium/phone.ts';
import type { Scenes } from '../scene.ts';

async function openCompare(phone: Phone, resolution: string): Promise<void> {
  await phone.tap('History');
  await phone.tap(resolution);
  await phone.tap('Compare');
}

async function scrollTo(phone: Phone, heading: string): Promise<void> {
  const title = phone.page.getByRole('heading', { name: heading, exact: true });
  await title.evaluate(element => element.scrollIntoView());
}

export const comparisonScenes: Scenes = {
  compare: {
    async play({ phone, shoot }) {
      await openCompare(phone, 'Month');
      await shoot('compare-year');
      await tapChart(phone, 0.2);
      await phone.tap('Month before');
      await shoot('compare-month');
      await phone.tap('Net cost');
      await phone.tap('Running total');
      await dragChart(phone, 0.3, 0.7);
      await shoot('compare-running-total');
      await scrollTo(phone, 'Where it went');
      await shoot('compare-where');
      await scrollTo(phone, 'When');
      await shoot('compare-when');
      await scrollTo(phone, 'Why the bill moved');
      await shoot('compare-bill');
    },
  },
  'compare-day': {
    async play({ phone, shoot }) {
      await openCompare(phone, 'Hour');
      await phone.tap('Last week');
      await shoot('compare-day');
      await phone.tap(/^Period: /);
      await phone.tap('Range');
      await shoot('compare-range');
    },
  },
  'compare-business': {
    site: 'works',
    async play({ phone, shoot }) {
      await openCompare(phone, 'Month');
      await phone.tap('By day');
      await shoot('compare-business');
    },
  },
};
