import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONT_SOURCES } from '../theme/fonts';

/** Calls `loadData`. Returns true once the stored data and the fonts are ready to draw. */
export function useLaunch(loadData: () => Promise<void>): boolean {
  const [hasLoadedFonts, fontError] = useFonts(FONT_SOURCES);
  const [isHydrated, setIsHydrated] = useState(false);
  const [startError, setStartError] = useState<Error | null>(null);

  useEffect(() => {
    loadData().then(
      () => setIsHydrated(true),
      (cause: unknown) => setStartError(new Error('Reading the stored data failed', { cause })),
    );
  }, [loadData]);

  // An empty list in its place would overwrite the stored queue, so the crash screen shows instead.
  if (startError) throw startError;
  return isHydrated && (hasLoadedFonts || fontError !== null);
}
