import type { ExportServices } from '@/services/export';

export function createExportServices(): ExportServices {
  return {
    ratingPrompter: { requestRating: async () => console.info('Rating prompt requested.') },
  };
}
