import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { ModalPanel } from '@/components/ui/modal-panel';
import { PanelHeader } from '@/components/ui/panel-header';
import { SectionHeader } from '@/components/ui/section-header';
import { VirtualList } from '@/components/ui/virtual-list';
import { Sizes } from '@/constants/theme';
import { getFolderPath, PATH_SEPARATOR } from '@/lib/model/lookup';
import type { Model, ModelWarning, View } from '@/lib/model/model';
import { getDisplayName } from '@/locales/item-names';
import type { Translate } from '@/locales/translator';
import { useTranslator } from '@/store/language-store';
import { useModel, useWorkspace, useWorkspaceActions } from '@/store/workspace-store';

import { buildWarningRows, type WarningKind } from './warning-rows';

const ICONS: Record<WarningKind, IconName> = {
  brokenReference: 'link-2',
  unknownType: 'help-circle',
  missingImage: 'image',
  duplicateId: 'copy',
  largeModel: 'database',
};

const MAX_TEXT_LINES = 8;

export function WarningsPanel(): ReactNode {
  const { t, formatNumber } = useTranslator();
  const { model, visiblePanels } = useWorkspace();
  const { closePanel } = useWorkspaceActions();
  if (!visiblePanels.includes('warnings')) return null;

  const closeWarnings = (): void => closePanel('warnings');
  return (
    <ModalPanel
      height="full"
      label={t('warnings.title')}
      header={
        <PanelHeader title={t('warnings.title')} subtitle={t('warnings.subtitle')} onClose={closeWarnings} />
      }
      onClose={closeWarnings}
    >
      <VirtualList
        data={buildWarningRows(model.warnings)}
        getItemType={(row) => row.kind}
        renderItem={({ item: row }) =>
          row.kind === 'header' ? (
            <SectionHeader
              title={t(`warnings.sections.${row.section}`)}
              detail={row.section === 'largeModel' ? undefined : formatNumber(row.count)}
            />
          ) : (
            <WarningListRow warning={row} />
          )
        }
      />
    </ModalPanel>
  );
}

function WarningListRow({ warning }: { warning: ModelWarning }): ReactNode {
  const { t } = useTranslator();
  const model = useModel();
  const { openView } = useWorkspaceActions();
  const { title, subtitle, view } = describeWarning(model, warning, t);
  return (
    <ListRow
      aria-label={`${title}, ${subtitle}`}
      title={title}
      subtitle={subtitle}
      maxTitleLines={MAX_TEXT_LINES}
      maxSubtitleLines={MAX_TEXT_LINES}
      leading={
        <IconTile name={ICONS[warning.kind]} color="onWarningContainer" background="warningContainer" />
      }
      trailing={view && <Icon name="chevron-right" size={Sizes.smallIcon} color="textMuted" />}
      onPress={view && (() => openView(view.id))}
    />
  );
}

function describeWarning(
  model: Model,
  warning: ModelWarning,
  t: Translate,
): { title: string; subtitle: string; view?: View } {
  switch (warning.kind) {
    case 'brokenReference': {
      const view = warning.viewId === null ? undefined : model.views.get(warning.viewId);
      const cause = t('warnings.missingId', { missingId: warning.missingId });
      const viewPath =
        view && [...getFolderPath(model, view.folderId), getDisplayName(view, t)].join(PATH_SEPARATOR);
      const subtitle = viewPath ? `${t('warnings.onView', { view: viewPath })}\n${cause}` : cause;
      return { title: t(`warnings.skipped.${warning.itemKind}`), subtitle, view };
    }
    case 'unknownType':
      return { title: warning.typeName, subtitle: t('warnings.unknownType', { count: warning.count }) };
    case 'missingImage':
      return { title: warning.imagePath, subtitle: t('warnings.missingImage') };
    case 'duplicateId':
      return { title: warning.id, subtitle: t('warnings.duplicateId') };
    case 'largeModel':
      return {
        title: t('warnings.summary.largeModel', { count: warning.elementCount }),
        subtitle: t('warnings.largeModel'),
      };
  }
}
