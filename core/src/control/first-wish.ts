/** Asks the claims in their order of precedence, until one has a wish. */
export function firstWish<Context, Wish>(
  claims: ((context: Context) => Wish | null)[],
  context: Context,
): Wish | null {
  for (const claim of claims) {
    const wish = claim(context);
    if (wish) return wish;
  }
  return null;
}
