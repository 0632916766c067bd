import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Spacing } from '@/constants/theme';

import { useLayout } from './use-layout';

export interface PageFrame {
  readonly contentWidth: number;
  /** The distance of the content from the left and the right edge of the window. */
  readonly paddingHorizontal: number;
  readonly paddingTop: number;
  readonly paddingBottom: number;
}

/** Centers a page of at most `maxWidth` inside the safe area. As padding, it lets the margins scroll the page too. */
export function usePageFrame(maxWidth: number): PageFrame {
  const { width } = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const margin = useLayout() === 'wide' ? Spacing.xxl : Spacing.lg;
  const paddingHorizontal = Math.max(
    margin,
    safeArea.left,
    safeArea.right,
    Math.floor((width - maxWidth) / 2),
  );
  return {
    contentWidth: width - 2 * paddingHorizontal,
    paddingHorizontal,
    paddingTop: Math.max(safeArea.top + Spacing.sm, margin),
    paddingBottom: Math.max(safeArea.bottom + Spacing.xs, Spacing.lg),
  };
}
