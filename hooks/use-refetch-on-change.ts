import { useEffect, useRef } from 'react';

/** Calls `refetch` when `version` changes. Undefined means not loaded, and is not a version. */
export function useRefetchOnChange(
  version: string | number | null | undefined,
  refetch: () => Promise<unknown>,
): void {
  const previousVersion = useRef(version);
  useEffect(() => {
    const areBothLoaded = previousVersion.current !== undefined && version !== undefined;
    if (areBothLoaded && previousVersion.current !== version) void refetch();
    previousVersion.current = version;
  }, [version, refetch]);
}
