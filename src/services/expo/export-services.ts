import * as StoreReview from 'expo-store-review';

import type { ExportServices } from '../export';

export function createExportServices(): ExportServices {
  return {
    ratingPrompter: {
      async requestRating() {
        if (await StoreReview.isAvailableAsync()) await StoreReview.requestReview();
      },
    },
  };
}
