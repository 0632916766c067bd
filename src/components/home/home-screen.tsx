import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import logoAsset from '@/assets/images/logo.png';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { IconButton } from '@/components/ui/icon-button';
import { Toolbar } from '@/components/ui/toolbar';
import { MAX_TOOLBAR_FONT_SCALE, Radius, Sizes, Spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { usePageFrame } from '@/hooks/use-page-frame';
import { useTranslator } from '@/store/language-store';
import { useOpenModel } from '@/store/open-model-store';
import { useModelLibrary, useRecentModels } from '@/store/recent-models-store';

import { CardMenu } from './card-menu';
import { EmptyHome } from './empty-home';
import { RecentGrid } from './recent-grid';

const MAX_PAGE_WIDTH = 1120;

export function HomeScreen(): ReactNode {
  const { t } = useTranslator();
  const library = useModelLibrary();
  const { files, isComplete } = useRecentModels();
  const { pickModel } = useOpenModel();
  const isPortrait = useLayout() === 'portrait';
  const frame = usePageFrame(MAX_PAGE_WIDTH);
  const [menuFileId, setMenuFileId] = useState<string | null>(null);
  const menuFile = files.find(({ id }) => id === menuFileId);

  return (
    <>
      <View aria-hidden={menuFile !== undefined} collapsable={false} style={styles.page}>
        <View
          style={[
            styles.header,
            { paddingTop: frame.paddingTop, paddingHorizontal: frame.paddingHorizontal },
          ]}
        >
          <View style={styles.titleRow}>
            <Image aria-hidden source={logoAsset} style={styles.logo} />
            <AppText
              role="heading"
              variant="display"
              maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
              style={styles.title}
            >
              {t('common.appName')}
            </AppText>
            {files.length > 0 && !isPortrait && (
              <Button icon="folder" label={t('home.open')} onPress={pickModel} style={styles.openButton} />
            )}
            <Toolbar>
              <IconButton
                icon="settings"
                label={t('common.settings')}
                onPress={() => router.navigate('/settings')}
              />
            </Toolbar>
          </View>
          {!isComplete && <ErrorNotice message={t('home.loadFailed')} onRetry={library.loadRecent} />}
        </View>
        {files.length === 0 ? (
          <EmptyHome frame={frame} />
        ) : (
          <RecentGrid files={files} frame={frame} hasOpenButton={isPortrait} onShowMenu={setMenuFileId} />
        )}
      </View>
      {menuFile && <CardMenu file={menuFile} onClose={() => setMenuFileId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { gap: Spacing.md, paddingBottom: Spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  logo: { width: Sizes.tile, height: Sizes.tile, borderRadius: Radius.sm },
  title: { flex: 1 },
  openButton: { minHeight: Sizes.toolbar },
});
