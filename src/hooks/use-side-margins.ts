import { Spacing } from '@/constants/theme';
import { useWorkspace } from '@/store/workspace-store';

import { useScreenMargins } from './use-screen-margins';

/** The distance from the window's left and right edges at which a bar is clear of the side panels. */
export function useSideMargins(): { left: number; right: number } {
  const margins = useScreenMargins();
  const { insets } = useWorkspace();
  const getMargin = (side: 'left' | 'right'): number => {
    const panelInset = insets[`${side}-panel`];
    return panelInset ? panelInset.extent + Spacing.md : margins[side];
  };
  return { left: getMargin('left'), right: getMargin('right') };
}
