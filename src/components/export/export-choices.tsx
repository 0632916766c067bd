import { Fragment, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sizes, Spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import type { ExportKind, ExportSource } from '@/lib/export/export-job';
import { getPngSize, PNG_SCALES, type PngScale } from '@/lib/export/png-size';
import { useTranslator } from '@/store/language-store';

import { ExportNotice } from './export-notice';
import { ExportOption } from './export-option';

const KINDS: readonly ExportKind[] = ['png', 'pdf', 'allViews', 'print'];

export interface ExportChoice {
  readonly kind: ExportKind;
  readonly pngScale: PngScale;
}

interface ExportChoicesProps {
  source: ExportSource;
  choice: ExportChoice;
  /** The outcome of the previous attempt. */
  notice?: string;
  onChange: (choice: ExportChoice) => void;
  onSubmit: () => void;
}

export function ExportChoices({ source, choice, notice, onChange, onSubmit }: ExportChoicesProps): ReactNode {
  const { t, formatPercent } = useTranslator();
  const { width, height, scale } = getPngSize(source.scene.bounds, choice.pngScale);
  // A phone in landscape has room for the four options only if the scale control is beside the button.
  const isLandscape = useLayout() === 'landscape';
  const isPng = choice.kind === 'png';
  const isPrint = choice.kind === 'print';
  const details = {
    png: t('exporting.pixelSize', { width, height }),
    pdf: t('exporting.pdfDetail'),
    allViews: t('exporting.allViewsDetail', { count: source.model.views.size }),
    print: t('exporting.printDetail'),
  };

  const scaleControl = (
    <SegmentedControl
      role="radio"
      label={t('exporting.scale')}
      segments={PNG_SCALES.map((value) => ({ value, label: t('exporting.scaleFactor', { scale: value }) }))}
      value={choice.pngScale}
      onChange={(pngScale) => onChange({ kind: 'png', pngScale })}
    />
  );
  const scaleNotice = scale < choice.pngScale && (
    <ExportNotice
      tone="warning"
      message={t('exporting.scaleReduced', {
        scale: choice.pngScale,
        percent: formatPercent(Math.floor(scale * 100) / 100),
      })}
    />
  );

  return (
    <>
      <ScrollView role="radiogroup" aria-label={t('exporting.title')} showsVerticalScrollIndicator={false}>
        {KINDS.map((kind) => {
          const hasScale = kind === 'png' && isPng && !isLandscape;
          return (
            <Fragment key={kind}>
              <ExportOption
                kind={kind}
                detail={details[kind]}
                isSelected={kind === choice.kind}
                hasDivider={!hasScale && kind !== KINDS.at(-1)}
                onSelect={() => onChange({ ...choice, kind })}
              />
              {hasScale && (
                <View style={styles.scale}>
                  {scaleControl}
                  {scaleNotice}
                </View>
              )}
            </Fragment>
          );
        })}
      </ScrollView>
      <View style={styles.footer}>
        {notice !== undefined && <ExportNotice tone="info" message={notice} />}
        {isPng && isLandscape && scaleNotice}
        <View style={styles.actions}>
          {isPng && isLandscape && <View style={styles.action}>{scaleControl}</View>}
          <View style={styles.action}>
            <Button
              label={t(isPrint ? 'exporting.printAction' : 'exporting.exportAction')}
              icon={isPrint ? 'printer' : 'share'}
              onPress={onSubmit}
            />
          </View>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scale: {
    gap: Spacing.sm,
    paddingLeft: Spacing.lg + Sizes.tile + Spacing.md,
    paddingRight: Spacing.lg,
    paddingBottom: Spacing.sm,
  },
  footer: { gap: Spacing.md, padding: Spacing.lg, paddingTop: Spacing.md },
  actions: { flexDirection: 'row', alignItems: 'center', gap: Spacing.lg },
  action: { flex: 1 },
});
