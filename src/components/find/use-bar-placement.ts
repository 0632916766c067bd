import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions, type ViewStyle } from 'react-native';

import { Sizes, Spacing } from '@/constants/theme';
import { useCanvasInset } from '@/hooks/use-canvas-inset';
import { useLayout } from '@/hooks/use-layout';
import { useScreenMargins } from '@/hooks/use-screen-margins';
import { useSideMargins } from '@/hooks/use-side-margins';
import { useKeyboardHeight } from '@/store/keyboard-store';

const MAX_STACKED_WIDTH = 520;
const MAX_SINGLE_ROW_WIDTH = 820;
/** The heights at the default text size, which apply until the bar has been measured. */
const DEFAULT_HEIGHTS = { stacked: 106, singleRow: 58 } as const;

interface BarPlacement {
  /** True in landscape, where the keyboard leaves too little height for two rows. */
  readonly isSingleRow: boolean;
  readonly style: ViewStyle & { readonly width: number };
  readonly onLayout: (event: LayoutChangeEvent) => void;
}

/** Docks the bar above the keyboard, or under the toolbar in the wide layout, and keeps matches clear of both. */
export function useBarPlacement(): BarPlacement {
  const layout = useLayout();
  const windowWidth = useWindowDimensions().width;
  const margins = useScreenMargins();
  const sideMargins = useSideMargins();
  const keyboardHeight = useKeyboardHeight();
  const [measuredHeight, setMeasuredHeight] = useState<number>();

  const isSingleRow = layout === 'landscape';
  const isAtTop = layout === 'wide';
  const height = measuredHeight ?? DEFAULT_HEIGHTS[isSingleRow ? 'singleRow' : 'stacked'];
  const top = margins.top + Sizes.toolbar + Spacing.md;
  const bottom = Math.max(margins.bottom, keyboardHeight + Spacing.sm);
  useCanvasInset('find-bar', isAtTop ? 'top' : 'bottom', (isAtTop ? top : bottom) + height);
  useCanvasInset('find-keyboard', 'bottom', keyboardHeight);

  const { left, right } = layout === 'portrait' ? { left: Spacing.sm, right: Spacing.sm } : sideMargins;
  const availableWidth = windowWidth - left - right;
  const width = Math.min(availableWidth, isSingleRow ? MAX_SINGLE_ROW_WIDTH : MAX_STACKED_WIDTH);
  return {
    isSingleRow,
    style: { left: left + (availableWidth - width) / 2, width, ...(isAtTop ? { top } : { bottom }) },
    onLayout: (event) => setMeasuredHeight(Math.round(event.nativeEvent.layout.height)),
  };
}
