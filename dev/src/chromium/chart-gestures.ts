import type { Phone } from './phone.ts';

// Places on a graph are given as a share of its width, from 0 to 1.

async function moveOverChart(
  phone: Phone,
  share: number,
  steps = 1,
): Promise<void> {
  const chart = phone.page.getByRole('img').filter({ visible: true }).first();
  await chart.scrollIntoViewIfNeeded();
  const box = await chart.boundingBox();
  if (!box) throw new Error('The screen has no graph.');
  await phone.page.mouse.move(
    box.x + share * box.width,
    box.y + box.height / 2,
    { steps },
  );
}

/** Taps the first graph of the screen. */
export async function tapChart(phone: Phone, share: number): Promise<void> {
  await moveOverChart(phone, share);
  await phone.page.mouse.down();
  await phone.page.mouse.up();
  await phone.settled();
}

/** Drags across the first graph of the screen, and lets go. */
export async function dragChart(
  phone: Phone,
  from: number,
  to: number,
  steps = 5,
): Promise<void> {
  await moveOverChart(phone, from);
  await phone.page.mouse.down();
  await moveOverChart(phone, to, steps);
  await phone.page.mouse.up();
  await phone.settled();
}
