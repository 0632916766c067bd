import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

import { DiagramColors } from '@/constants/theme';
import { expandRect } from '@/lib/geometry';
import { createMinimapMarkPath, getMatchBounds, getMinimapMarkRect } from '@/lib/search/match-paths';
import { useFind, useFindControls } from '@/store/find-store';

const CURRENT_MARK_GROWTH_PX = 1.5;
const CURRENT_MARK_BORDER_PX = 1;

/** Marks every match in diagram coordinates, inside a minimap that is drawn at `zoom`. */
export function FindMinimapMarks({ zoom }: { zoom: number }): ReactNode {
  const { matches } = useFind();
  const { currentIndex } = useFindControls();
  const markData = createMinimapMarkPath(
    matches.map((match) => getMatchBounds(match.node)),
    zoom,
  );
  if (currentIndex < 0) return null;
  const currentMark = getMinimapMarkRect(getMatchBounds(matches[currentIndex].node), zoom);

  return (
    <>
      {/* Translucent, so that a matching container does not hide the minimap's picture. */}
      <Path testID="minimap-matches" d={markData} fill={DiagramColors.highlight} fillOpacity={0.8} />
      <Rect
        {...expandRect(currentMark, CURRENT_MARK_GROWTH_PX / zoom)}
        rx={CURRENT_MARK_GROWTH_PX / zoom}
        fill={DiagramColors.highlight}
        stroke={DiagramColors.onHighlight}
        strokeWidth={CURRENT_MARK_BORDER_PX / zoom}
      />
    </>
  );
}
