import type { Demo } from '../demo.ts';

export async function seedBattery(_demo: Demo): Promise<void> {}
