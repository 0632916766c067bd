export interface RatingPrompter {
  requestRating(): Promise<void>;
}

export interface ExportServices {
  readonly ratingPrompter: RatingPrompter;
}
