export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** `1 day`, `3 days`. */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** `solar, battery and grid`. Phones have no `Intl.ListFormat`. */
export function listOf(items: readonly string[]): string {
  const allButLast = items.slice(0, -1).join(', ');
  return [allButLast, items.at(-1)].filter(Boolean).join(' and ');
}
