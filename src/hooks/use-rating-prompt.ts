import { useServices } from '@/store/services-store';
import { useSettings } from '@/store/settings-store';

/** Returns a function that asks for a rating unless this app version has asked before. It never rejects. */
export function useRatingPrompt(): () => Promise<void> {
  const { ratingPrompter, appVersion } = useServices();
  const { settings, updateSettings } = useSettings();

  return async () => {
    if (settings.lastRatingPromptVersion === appVersion) return;
    try {
      // The version is stored first, so that a failed write cannot lead to a second prompt.
      await updateSettings({ lastRatingPromptVersion: appVersion });
      await ratingPrompter.requestRating();
    } catch {
      // The export has succeeded, and the user has no use for an error about the rating prompt.
    }
  };
}
