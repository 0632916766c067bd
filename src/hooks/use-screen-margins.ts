import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Spacing } from '@/constants/theme';

import { useLayout } from './use-layout';

/** The distance of floating toolbars and panels from each edge of the window. */
export function useScreenMargins(): EdgeInsets {
  const safeArea = useSafeAreaInsets();
  const margin = useLayout() === 'wide' ? Spacing.lg : Spacing.md;
  return {
    top: Math.max(safeArea.top + Spacing.xs, margin),
    right: Math.max(safeArea.right, margin),
    bottom: Math.max(safeArea.bottom + Spacing.xs, margin),
    left: Math.max(safeArea.left, margin),
  };
}
