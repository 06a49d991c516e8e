import type { Demo } from '../demo.ts';

export async function seedSupport(_demo: Demo): Promise<void> {}
