import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { Radius, Sizes, Spacing } from '@/constants/theme';
import type { ModelFile, NameQualifier } from '@/lib/library/model-file';
import { formatRecentDate } from '@/locales/formatting';
import type { Translator } from '@/locales/translator';
import { useTranslator } from '@/store/language-store';
import { useTheme } from '@/store/theme-store';

import { CardThumbnail } from './card-thumbnail';

const THUMBNAIL_ASPECT_RATIO = 1.54;
const BORDER_WIDTH = 1;

interface ModelCardProps {
  file: ModelFile;
  qualifier: NameQualifier | null;
  width: number;
  now: Date;
  onOpen: () => void;
  onShowMenu: () => void;
}

export function ModelCard({ file, qualifier, width, now, onOpen, onShowMenu }: ModelCardProps): ReactNode {
  const { colors } = useTheme();
  const translator = useTranslator();
  const { t } = translator;
  const name = file.displayName || t('common.untitledModel');
  const qualifierLines = qualifier
    ? [qualifier.kind === 'version' ? t('home.version', qualifier) : file.fileName]
    : [];
  const detailLines = listDetailLines(file, now, translator);
  const thumbnailWidth = width - 2 * BORDER_WIDTH;
  const thumbnailHeight = Math.round(thumbnailWidth / THUMBNAIL_ASPECT_RATIO);

  return (
    <View style={[styles.container, { width }]}>
      <Touchable
        aria-label={[name, ...qualifierLines, ...detailLines].join(', ')}
        feedback="fade"
        onPress={onOpen}
        onLongPress={onShowMenu}
        style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        <CardThumbnail file={file} width={thumbnailWidth} height={thumbnailHeight} />
        <View style={[styles.texts, { borderColor: colors.border }]}>
          <AppText variant="heading" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          {qualifierLines.map((line) => (
            <AppText key={line} variant="caption" numberOfLines={2}>
              {line}
            </AppText>
          ))}
          {detailLines.map((line) => (
            <AppText key={line} variant="caption" color="textMuted">
              {line}
            </AppText>
          ))}
        </View>
      </Touchable>
      <View style={[styles.menuButton, { top: thumbnailHeight }]}>
        <IconButton
          icon="more-vertical"
          size={18}
          color="textMuted"
          label={t('home.cardMenu', { name: [name, ...qualifierLines].join(', ') })}
          onPress={onShowMenu}
        />
      </View>
    </View>
  );
}

function listDetailLines(
  { format, viewCount, lastOpenedAt }: ModelFile,
  now: Date,
  translator: Translator,
): string[] {
  const { t } = translator;
  if (format === null) return [t('home.detailsLost')];
  const views = viewCount === 0 ? t('home.noViews') : t('home.viewCount', { count: viewCount });
  return [
    t('home.formatAndViews', { format: t(`home.formats.${format}`), views }),
    formatRecentDate(translator, new Date(lastOpenedAt), now),
  ];
}

const styles = StyleSheet.create({
  container: { marginBottom: Spacing.md },
  card: { flexGrow: 1, overflow: 'hidden', borderWidth: BORDER_WIDTH, borderRadius: Radius.lg },
  texts: { paddingHorizontal: Spacing.md, paddingVertical: 10, borderTopWidth: BORDER_WIDTH },
  name: { marginRight: Sizes.icon, marginBottom: Spacing.xxs },
  menuButton: { position: 'absolute', right: 0 },
});
