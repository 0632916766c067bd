import { isAvailableAsync, requestReview } from 'expo-store-review';
import { AppState } from 'react-native';

import type { RatingPrompter } from '../export';

function waitUntilActive(): Promise<void> {
  if (AppState.currentState === 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

export const ratingPrompter: RatingPrompter = {
  async requestRating() {
    if (!(await isAvailableAsync())) return;
    await waitUntilActive();
    await requestReview();
  },
};
