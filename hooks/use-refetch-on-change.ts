import { useEffect, useRef } from 'react';

/** Refetches dependent queries when `version` changes, such as after their record was refreshed. */
export function useRefetchOnChange(
  version: string | number | undefined,
  refetch: () => Promise<unknown>,
): void {
  const fetchedVersion = useRef(version);
  useEffect(() => {
    if (fetchedVersion.current === version) return;
    fetchedVersion.current = version;
    void refetch();
  }, [version, refetch]);
}
