import type { Demo } from '../demo.ts';

export async function seedCharger(_demo: Demo): Promise<void> {}
