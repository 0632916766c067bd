export const home = {
  emptyTitle: 'Open a model file to begin',
  open: 'Open',
  trySample: 'Try the sample model',
} as const;
