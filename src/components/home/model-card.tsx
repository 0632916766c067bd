import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { Radius, Sizes, Spacing } from '@/constants/theme';
import type { ModelFile, NameQualifier } from '@/lib/library/model-file';
import { formatRecentDate } from '@/locales/formatting';
import type { Translate } from '@/locales/translator';
import { useTranslator } from '@/store/language-store';
import { useTheme } from '@/store/theme-store';

import { CardThumbnail } from './card-thumbnail';

const THUMBNAIL_ASPECT_RATIO = 1.54;
const BORDER_WIDTH = 1;
/** On a narrower card the date needs its whole line, so the menu button lies on the thumbnail. */
const MIN_WIDTH_FOR_MENU_BESIDE_DATE = 160;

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
  const qualifierText =
    qualifier && (qualifier.kind === 'version' ? t('home.version', qualifier) : file.fileName);
  const summary = formatSummary(file, t);
  const date = file.format === null ? '' : formatRecentDate(translator, new Date(file.lastOpenedAt), now);
  const isMenuBesideDate = width >= MIN_WIDTH_FOR_MENU_BESIDE_DATE;
  const thumbnailWidth = width - 2 * BORDER_WIDTH;
  const thumbnailHeight = Math.round(thumbnailWidth / THUMBNAIL_ASPECT_RATIO);

  return (
    <View style={[styles.container, { width }]}>
      <Touchable
        aria-label={[name, qualifierText, summary, date].filter(Boolean).join(', ')}
        feedback="fade"
        onPress={onOpen}
        onLongPress={onShowMenu}
        style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        <CardThumbnail file={file} width={thumbnailWidth} height={thumbnailHeight} />
        <View style={[styles.texts, { borderColor: colors.border }]}>
          <AppText variant="heading" numberOfLines={2}>
            {name}
          </AppText>
          {qualifierText ? (
            <AppText variant="caption" numberOfLines={4}>
              {qualifierText}
            </AppText>
          ) : null}
          <View style={styles.details}>
            <AppText variant="caption" color="textMuted">
              {summary}
            </AppText>
            <AppText
              variant="caption"
              color="textMuted"
              style={[styles.date, isMenuBesideDate && styles.shortenedDate]}
            >
              {date}
            </AppText>
          </View>
        </View>
      </Touchable>
      <View style={[styles.menuButton, isMenuBesideDate ? { bottom: 0 } : { top: 0 }]}>
        <IconButton
          icon="more-vertical"
          variant={isMenuBesideDate ? 'plain' : 'tile'}
          size={18}
          color="textMuted"
          label={t('home.cardMenu', { name: [name, qualifierText].filter(Boolean).join(', ') })}
          onPress={onShowMenu}
        />
      </View>
    </View>
  );
}

function formatSummary({ format, viewCount }: ModelFile, t: Translate): string {
  if (format === null) return t('home.detailsLost');
  const views = viewCount === 0 ? t('home.noViews') : t('home.viewCount', { count: viewCount });
  return t('home.formatAndViews', { format: t(`home.formats.${format}`), views });
}

const styles = StyleSheet.create({
  container: { marginBottom: Spacing.md },
  card: { flexGrow: 1, overflow: 'hidden', borderWidth: BORDER_WIDTH, borderRadius: Radius.lg },
  texts: { flexGrow: 1, paddingHorizontal: Spacing.md, paddingVertical: 10, borderTopWidth: BORDER_WIDTH },
  details: { marginTop: 'auto', paddingTop: Spacing.xxs },
  date: { minHeight: Sizes.icon },
  shortenedDate: { marginRight: Sizes.icon },
  menuButton: { position: 'absolute', right: 0 },
});
