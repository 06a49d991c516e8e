import type { Demo } from '../demo.ts';

export async function seedHistory(_demo: Demo): Promise<void> {}
