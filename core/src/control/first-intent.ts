/**
 * An intent is what a target should do before its limits are applied. This asks
 * the sources of one in their order of precedence.
 */
export function firstIntent<Context, Intent>(
  sources: ((context: Context) => Intent | null)[],
  context: Context,
): Intent | null {
  for (const source of sources) {
    const intent = source(context);
    if (intent) return intent;
  }
  return null;
}
