import type { Demo } from '../demo.ts';

export async function seedDevices(_demo: Demo): Promise<void> {}
