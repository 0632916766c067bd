import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { MOVE_TIMING } from '@/constants/animation';
import { Sizes, Spacing } from '@/constants/theme';
import { useDismiss } from '@/hooks/use-dismiss';
import { useKeyboardHeight } from '@/store/keyboard-store';
import { useTranslator } from '@/store/language-store';
import { useTheme } from '@/store/theme-store';

import { Overlay } from './overlay';
import type { PanelProps } from './panel-props';
import { PanelSurface } from './panel-surface';
import { Touchable } from './touchable';

const HALF_HEIGHT_RATIO = 0.5;
const HANDLE_HEIGHT = 5;
const MAX_WIDTH = 640;
const ENTRY_OFFSET = 48;
const CLOSE_DISTANCE = 96;
/** A released sheet behaves as if the drag went on at its final speed for this long. */
const PROJECTION_SECONDS = 0.12;

export interface SheetProps extends PanelProps {
  /** A `half` sheet has no backdrop and can be dragged to full height. The others are modal. */
  height: 'content' | 'half' | 'full';
  /** False keeps a stray tap on the backdrop from cancelling running work. */
  closesOnBackdrop?: boolean;
  /** A new value returns an expanded sheet to half height. */
  collapseKey?: string;
}

export function getHalfSheetHeight(windowHeight: number): number {
  return Math.round(windowHeight * HALF_HEIGHT_RATIO);
}

/** A draggable bottom sheet. Its content ends above the keyboard and the home indicator. */
export function Sheet({
  height,
  closesOnBackdrop = true,
  collapseKey,
  header,
  children,
  ...surfaceProps
}: SheetProps): ReactNode {
  const { onClose } = surfaceProps;
  const { t } = useTranslator();
  const { colors } = useTheme();
  const safeArea = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const windowHeight = useWindowDimensions().height;
  const [isExpanded, setIsExpanded] = useState(false);
  const [previousCollapseKey, setPreviousCollapseKey] = useState(collapseKey);
  if (collapseKey !== previousCollapseKey) {
    setPreviousCollapseKey(collapseKey);
    setIsExpanded(false);
  }
  useDismiss(onClose);

  const fullHeight = windowHeight - safeArea.top - Spacing.md;
  const minHeight = height === 'half' ? getHalfSheetHeight(windowHeight) : fullHeight;
  const maxTopOffset = fullHeight - minHeight;
  // The distance of the top edge above its lowest resting position. A negative value slides the sheet down.
  const topOffset = useSharedValue(-ENTRY_OFFSET);
  useEffect(
    () => topOffset.set(withTiming(isExpanded ? maxTopOffset : 0, MOVE_TIMING)),
    [topOffset, isExpanded, maxTopOffset],
  );

  const drag = Gesture.Pan()
    .activeOffsetY([-8, 8])
    .onChange((event) => topOffset.set(Math.min(topOffset.get() - event.changeY, maxTopOffset)))
    .onEnd((event) => {
      const projectedOffset = topOffset.get() - event.velocityY * PROJECTION_SECONDS;
      const shouldExpand = maxTopOffset > 0 && projectedOffset > maxTopOffset / 2;
      if (projectedOffset < -CLOSE_DISTANCE && closesOnBackdrop) {
        scheduleOnRN(onClose);
        return;
      }
      topOffset.set(withTiming(shouldExpand ? maxTopOffset : 0, MOVE_TIMING));
      scheduleOnRN(setIsExpanded, shouldExpand);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const transform = [{ translateY: Math.max(-topOffset.get(), 0) }];
    return height === 'content'
      ? { transform }
      : { transform, height: minHeight + Math.max(topOffset.get(), 0) };
  });
  const handle = <View style={[styles.handle, { backgroundColor: colors.border }]} />;

  return (
    <Overlay
      isModal={height !== 'half'}
      onBackdropPress={closesOnBackdrop ? onClose : undefined}
      style={[styles.host, { paddingLeft: safeArea.left, paddingRight: safeArea.right }]}
    >
      <PanelSurface
        {...surfaceProps}
        style={[
          styles.sheet,
          { maxHeight: fullHeight, paddingBottom: Math.max(safeArea.bottom, keyboardHeight) },
          animatedStyle,
        ]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            {height === 'half' ? (
              <Touchable
                feedback="fade"
                style={styles.handleButton}
                aria-label={t(isExpanded ? 'common.collapsePanel' : 'common.expandPanel')}
                onPress={() => setIsExpanded(!isExpanded)}
              >
                {handle}
              </Touchable>
            ) : (
              handle
            )}
            {header}
          </View>
        </GestureDetector>
        {children}
      </PanelSurface>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  host: { alignItems: 'center', justifyContent: 'flex-end' },
  sheet: { width: '100%', maxWidth: MAX_WIDTH, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  // The touch target overlaps the top of the header.
  handleButton: {
    alignSelf: 'center',
    width: 2 * Sizes.touchTarget,
    height: Sizes.touchTarget,
    marginBottom: HANDLE_HEIGHT + 2 * Spacing.sm - Sizes.touchTarget,
    zIndex: 1,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: HANDLE_HEIGHT,
    marginVertical: Spacing.sm,
    borderRadius: 3,
  },
});
