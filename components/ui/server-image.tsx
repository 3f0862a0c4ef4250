import { Image } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { buildServerUrl } from '@/lib/api/client';
import { useSessionStore } from '@/lib/stores/session';

interface ServerImageProps {
  /** An API path that needs the bearer token. */
  path: string;
  label: string;
  size: number;
  contentFit?: 'cover' | 'contain';
}

/** A square image from the API. It is cached in memory only, so signing out leaves no copy. */
export function ServerImage({
  path,
  label,
  size,
  contentFit = 'cover',
}: ServerImageProps): ReactElement {
  const accessToken = useSessionStore(({ tokens }) => tokens?.accessToken);
  const source = useMemo(
    () => ({ uri: buildServerUrl(path), headers: { Authorization: `Bearer ${accessToken}` } }),
    [path, accessToken],
  );
  return (
    <Image
      source={source}
      accessible
      accessibilityLabel={label}
      cachePolicy="memory"
      contentFit={contentFit}
      style={{ width: size, height: size, borderRadius: 10 }}
    />
  );
}
