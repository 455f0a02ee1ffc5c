/** A file's URI for a player, for as long as a component is mounted. */
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { files } from '../../data/files';

/** Null until it is open. */
export function useOpenFile(
  path: string,
  mediaType: string,
  onError: () => void
): string | null {
  const [uri, setUri] = useState<string | null>(null);
  const handleError = useLatestCallback(onError);
  useEffect(() => {
    const opening = files.open(path, mediaType).catch(handleError);
    void opening.then((file) => setUri(file?.uri ?? null));
    return () => void opening.then((file) => file?.close());
  }, [path, mediaType, handleError]);
  return uri;
}
