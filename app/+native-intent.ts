/** A hosted page's return link only ends its browser session, so it must not navigate. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.includes('session-return')) return path;
  return initial ? '/' : null;
}
