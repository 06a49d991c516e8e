import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fromRoot } from './project-root.ts';

function filesAt(path: string): string[] {
  return statSync(path).isDirectory()
    ? readdirSync(path).flatMap(name => filesAt(join(path, name)))
    : [path];
}

/** A short name that changes whenever one of these files or folders does. */
export function fingerprintOf(paths: string[]): string {
  const hash = createHash('sha1');
  for (const file of paths.flatMap(path => filesAt(fromRoot(path)))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex').slice(0, 12);
}
