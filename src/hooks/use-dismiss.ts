import { use, useEffect, useEffectEvent } from 'react';

import { ScreenActivityContext } from '@/store/screen-activity-store';
import { useServices } from '@/store/services-store';
import { useShortcuts } from '@/store/shortcut-store';

/** `onBack` returns true if it handled Android's Back. The caller that was enabled last runs first. */
export function useBackButton(onBack: () => boolean, isEnabled = true): void {
  const { backButton } = useServices();
  const isScreenActive = use(ScreenActivityContext);
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (isEnabled && isScreenActive) return backButton.subscribe(() => handleBack());
  }, [backButton, isEnabled, isScreenActive]);
}

/** Calls `onDismiss` on Escape and on Android's Back while the caller is the topmost layer. */
export function useDismiss(onDismiss: () => void, isEnabled = true): void {
  useShortcuts({ dismiss: onDismiss }, isEnabled);
  useBackButton(() => {
    onDismiss();
    return true;
  }, isEnabled);
}
