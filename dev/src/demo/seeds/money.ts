import type { Demo } from '../demo.ts';

export async function seedTariffs(_demo: Demo): Promise<void> {}

export async function publishPrices(_demo: Demo): Promise<void> {}
