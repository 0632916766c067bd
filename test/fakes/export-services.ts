export function createFakeExportServices() {
  const ratingPrompter = {
    requestCount: 0,
    async requestRating() {
      ratingPrompter.requestCount += 1;
    },
  };
  return { ratingPrompter };
}
