import { join } from 'node:path';

export function fromRoot(...path: string[]): string {
  return join(import.meta.dirname, '../..', ...path);
}
