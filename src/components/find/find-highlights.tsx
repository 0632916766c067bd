import type { ReactNode } from 'react';
import { G, Path, Text, TSpan } from 'react-native-svg';

import { DiagramColors } from '@/constants/theme';
import { FontFamilies } from '@/constants/typography';
import { toDiagramRect } from '@/lib/diagram/viewport';
import { clamp, type Rect } from '@/lib/geometry';
import { type Badge, createBadgePath, layoutBadges } from '@/lib/search/match-badges';
import { createMatchPaths, createOutlinePath, getMatchBounds } from '@/lib/search/match-paths';
import { useFind, useFindControls } from '@/store/find-store';
import { useTheme } from '@/store/theme-store';
import { useWorkspace } from '@/store/workspace-store';

const DIMMING_OPACITY = 0.62;
const OUTLINE_WIDTH_PX = 1.5;
const CURRENT_OUTLINE_WIDTH_PX = 4;
const MIN_CURRENT_OUTLINE_WIDTH_PX = 3;
const DASH_ARRAY_PX = [5, 3.5];
const BADGE_FONT_SIZE_RATIO = 0.54;
/** Half of Inter's digit height, as a fraction of the font size. */
const BASELINE_OFFSET_RATIO = 0.36;

interface FindHighlightsProps {
  /** The part of the diagram that the caller's `Svg` covers. */
  region: Rect;
  /** The zoom at which that `Svg` is rasterized. */
  zoom: number;
}

/** Dims the view around the matches, and outlines and numbers them. Its children are in diagram coordinates. */
export function FindHighlights({ region, zoom }: FindHighlightsProps): ReactNode {
  const { matches } = useFind();
  const { currentIndex } = useFindControls();
  const { scene } = useWorkspace();
  const matchBounds = matches.map((match) => getMatchBounds(match.node));
  if (!scene || currentIndex < 0) return null;

  return (
    <>
      <MatchOutlines matchBounds={matchBounds} sceneBounds={scene.bounds} region={region} zoom={zoom} />
      <CurrentOutline bounds={matchBounds[currentIndex]} zoom={zoom} />
      <MatchBadges matchBounds={matchBounds} currentIndex={currentIndex} region={region} zoom={zoom} />
    </>
  );
}

interface MatchLayerProps extends FindHighlightsProps {
  matchBounds: readonly Rect[];
}

function MatchOutlines({
  matchBounds,
  sceneBounds,
  region,
  zoom,
}: MatchLayerProps & { sceneBounds: Rect }): ReactNode {
  const { colors } = useTheme();
  const { dimmingData, outlineData, isDetailed } = createMatchPaths(matchBounds, sceneBounds, region, zoom);
  return (
    <>
      <Path
        testID="find-dimming"
        d={dimmingData}
        fill={colors.diagramBackground}
        fillOpacity={DIMMING_OPACITY}
        fillRule="evenodd"
      />
      <Path
        // On iOS a path keeps a dash array that a later render omits.
        key={String(isDetailed)}
        testID="match-outlines"
        d={outlineData}
        fill="none"
        stroke={DiagramColors.highlight}
        strokeWidth={OUTLINE_WIDTH_PX / zoom}
        strokeDasharray={isDetailed ? DASH_ARRAY_PX.map((length) => length / zoom) : undefined}
      />
    </>
  );
}

/** Covers the dashed outline of the same match. */
function CurrentOutline({ bounds, zoom }: { bounds: Rect; zoom: number }): ReactNode {
  return (
    <Path
      testID="current-match-outline"
      d={createOutlinePath(bounds, zoom)}
      fill="none"
      stroke={DiagramColors.highlight}
      strokeWidth={
        clamp(CURRENT_OUTLINE_WIDTH_PX * zoom, MIN_CURRENT_OUTLINE_WIDTH_PX, CURRENT_OUTLINE_WIDTH_PX) / zoom
      }
      strokeLinejoin="round"
    />
  );
}

function MatchBadges({
  matchBounds,
  currentIndex,
  region,
  zoom,
}: MatchLayerProps & { currentIndex: number }): ReactNode {
  const { camera, frame } = useWorkspace();
  const visibleRect = camera.viewport
    ? toDiagramRect(frame.visibleRect, camera.viewport, frame.size)
    : region;
  const { currentBadge, otherBadges } = layoutBadges(matchBounds, currentIndex, {
    region,
    visibleRect,
    zoom,
  });
  const { highlight, onHighlight } = DiagramColors;
  return (
    <G testID="match-badges" transform={`scale(${1 / zoom})`}>
      <BadgeSet badges={otherBadges} fill={onHighlight} ink={highlight} />
      <BadgeSet badges={currentBadge ? [currentBadge] : []} fill={highlight} ink={onHighlight} />
    </G>
  );
}

/** All `badges` have the same height. */
function BadgeSet({ badges, fill, ink }: { badges: readonly Badge[]; fill: string; ink: string }): ReactNode {
  if (badges.length === 0) return null;
  const fontSize = Math.round(badges[0].height * BADGE_FONT_SIZE_RATIO);
  return (
    <>
      <Path d={createBadgePath(badges)} fill={fill} stroke={ink} strokeWidth={OUTLINE_WIDTH_PX} />
      <Text fill={ink} fontFamily={FontFamilies.bold} fontSize={fontSize} textAnchor="middle">
        {badges.map(({ ordinal, x, y }, index) => (
          <TSpan key={index} x={x} y={y + fontSize * BASELINE_OFFSET_RATIO}>
            {String(ordinal)}
          </TSpan>
        ))}
      </Text>
    </>
  );
}
