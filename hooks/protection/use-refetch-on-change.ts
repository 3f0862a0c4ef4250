import { useEffect, useRef } from 'react';

/** Refetches a dependent query when `version` changes, such as after its record was refreshed. */
export function useRefetchOnChange(version: number, refetch: () => Promise<unknown>): void {
  const fetchedVersion = useRef(version);
  useEffect(() => {
    if (fetchedVersion.current === version) return;
    fetchedVersion.current = version;
    void refetch();
  }, [version, refetch]);
}
