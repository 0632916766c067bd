import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { DiagramColors } from '@/constants/theme';
import { getCenter } from '@/lib/geometry';
import { createRectsPath, getMatchBounds } from '@/lib/search/match-paths';
import { useFind, useFindControls } from '@/store/find-store';

/** Translucent, so that the marks inside a matching container stay visible. */
const FILL_OPACITY = 0.5;
/** Also keeps a match visible that is smaller than a pixel of the minimap. */
const STROKE_WIDTH_PX = 1.25;
const CURRENT_MARK_RADIUS_PX = 3.5;

/** Marks every match in diagram coordinates, inside a minimap that is drawn at `zoom`. */
export function FindMinimapMarks({ zoom }: { zoom: number }): ReactNode {
  const { matches } = useFind();
  const { currentIndex } = useFindControls();
  if (currentIndex < 0) return null;
  const currentCenter = getCenter(getMatchBounds(matches[currentIndex].node));

  return (
    <>
      <MatchMarks zoom={zoom} />
      <Circle
        cx={currentCenter.x}
        cy={currentCenter.y}
        r={CURRENT_MARK_RADIUS_PX / zoom}
        fill={DiagramColors.highlight}
        stroke={DiagramColors.onHighlight}
        strokeWidth={STROKE_WIDTH_PX / zoom}
      />
    </>
  );
}

function MatchMarks({ zoom }: { zoom: number }): ReactNode {
  const matchBounds = useFind().matches.map((match) => getMatchBounds(match.node));
  return (
    <Path
      testID="minimap-matches"
      d={createRectsPath(matchBounds)}
      fill={DiagramColors.highlight}
      fillOpacity={FILL_OPACITY}
      stroke={DiagramColors.highlight}
      strokeWidth={STROKE_WIDTH_PX / zoom}
    />
  );
}
