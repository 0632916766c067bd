export function useRecentModels(): { setLastView: (fileId: string, viewId: string | null) => void } {
  return { setLastView: () => {} };
}
