import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { MiddleTruncatedText } from '@/components/ui/middle-truncated-text';
import { FADE_IN, FADE_OUT, Overlay } from '@/components/ui/overlay';
import { Toolbar } from '@/components/ui/toolbar';
import { MAX_TOOLBAR_FONT_SCALE, Sizes, Spacing } from '@/constants/theme';
import { useCanvasInset } from '@/hooks/use-canvas-inset';
import { useScreenMargins } from '@/hooks/use-screen-margins';
import { getDisplayName } from '@/locales/item-names';
import { useTranslator } from '@/store/language-store';
import { useServices } from '@/store/services-store';
import { useTheme } from '@/store/theme-store';
import { useWorkspace, useWorkspaceActions } from '@/store/workspace-store';

import { useViewSequence } from './use-view-sequence';

/** The only control while presenting. The screen stays awake while it is mounted. */
export function PresentationBar(): ReactNode {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const { keepAwake } = useServices();
  const { bottom } = useScreenMargins();
  const { view, canGoBack } = useWorkspace();
  const { stepHistory, stopPresenting } = useWorkspaceActions();
  const { index, viewCount, stepView } = useViewSequence();
  useCanvasInset('presentation-bar', 'bottom', bottom + Sizes.toolbar);
  useEffect(() => keepAwake.activate(), [keepAwake]);
  const divider = <View style={[styles.divider, { backgroundColor: colors.border }]} />;

  return (
    <Overlay style={[styles.host, { paddingBottom: bottom }]}>
      <Animated.View entering={FADE_IN} exiting={FADE_OUT} style={styles.bar}>
        <Toolbar>
          <IconButton
            icon="corner-up-left"
            label={t('workspace.back')}
            isDisabled={!canGoBack}
            onPress={() => stepHistory(-1)}
          />
          {divider}
          <IconButton
            icon="chevron-left"
            label={t('workspace.previousView')}
            isDisabled={index === 0}
            onPress={() => stepView(-1)}
          />
          <View style={styles.texts}>
            {view && (
              <MiddleTruncatedText
                text={getDisplayName(view, t)}
                variant="captionStrong"
                isCentered
                maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
              />
            )}
            <AppText
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
              style={styles.position}
            >
              {t('common.position', { index: index + 1, total: viewCount })}
            </AppText>
          </View>
          <IconButton
            icon="chevron-right"
            label={t('workspace.nextView')}
            isDisabled={index === viewCount - 1}
            onPress={() => stepView(1)}
          />
          {divider}
          <IconButton icon="x" label={t('workspace.exitPresentation')} onPress={stopPresenting} />
        </Toolbar>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  host: { alignItems: 'center', justifyContent: 'flex-end', paddingHorizontal: Spacing.md },
  divider: { width: 1, height: Spacing.xl, marginHorizontal: Spacing.xxs },
  bar: { width: '100%', maxWidth: 380 },
  texts: { flex: 1 },
  position: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
