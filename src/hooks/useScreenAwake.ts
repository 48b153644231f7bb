import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

export function useScreenAwake(isEnabled: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!isEnabled) return undefined;
    // Both calls reject when there is no visible window. The screen may then sleep, which is harmless.
    activateKeepAwakeAsync(tag).catch(() => {});
    return () => void deactivateKeepAwake(tag).catch(() => {});
  }, [isEnabled, tag]);
}
