import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sizes, Spacing } from '@/constants/theme';
import { useTranslator } from '@/store/language-store';

import { AppText } from './app-text';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Touchable } from './touchable';

interface PanelHeaderProps {
  title: string;
  subtitle?: string;
  subtitleIcon?: ReactNode;
  leading?: ReactNode;
  /** Makes the title a button that opens the details of what it names. */
  titleAction?: { label: string; onPress: () => void };
  /** The header has no close button without it. */
  onClose?: () => void;
}

/** A long title gets smaller text, so that it leaves room for the content and no word is split. */
function isLongTitle(title: string): boolean {
  return title.length > 32 || /\S{16}/.test(title);
}

export function PanelHeader({
  title,
  subtitle,
  subtitleIcon,
  leading,
  titleAction,
  onClose,
}: PanelHeaderProps): ReactNode {
  const { t } = useTranslator();
  const summary = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant={isLongTitle(title) ? 'button' : 'title'}
          numberOfLines={3}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </AppText>
        {subtitle ? (
          <View style={styles.subtitleLine}>
            {subtitleIcon}
            <AppText
              variant="caption"
              color="textMuted"
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
              style={styles.texts}
            >
              {subtitle}
            </AppText>
          </View>
        ) : null}
      </View>
    </>
  );

  return (
    <View style={styles.header}>
      {titleAction ? (
        <Touchable
          aria-label={titleAction.label}
          feedback="fade"
          onPress={titleAction.onPress}
          style={styles.summary}
        >
          {summary}
          <Icon name="info" color="textMuted" />
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      {onClose && <IconButton variant="tile" icon="x" label={t('common.close')} onPress={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: Spacing.lg,
    paddingRight: 10,
    paddingBottom: Spacing.sm,
  },
  summary: {
    flex: 1,
    minHeight: Sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    paddingRight: 6,
  },
  texts: { flex: 1 },
  subtitleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
