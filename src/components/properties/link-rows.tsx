import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SceneItemTile, TypeTile } from '@/components/ui/type-tile';
import { Sizes } from '@/constants/theme';
import { formatFolderPath } from '@/lib/model/lookup';
import type { RowOfKind } from '@/lib/properties/rows';
import { getDisplayName, getSceneItemTypeName, getTypeName } from '@/locales/item-names';
import { useTranslator } from '@/store/language-store';
import { useModel, useWorkspace, useWorkspaceActions } from '@/store/workspace-store';

import {
  DIRECTION_ARROWS,
  getConceptName,
  getRelationshipPhrase,
  getSceneItemName,
  joinDetails,
} from './descriptions';

/** Folder paths often differ only at the end. */
const MAX_SUBTITLE_LINES = 5;

interface LinkRowProps {
  title: string;
  subtitle?: string;
  leading: ReactNode;
  isChecked?: boolean;
  onPress: () => void;
}

function LinkRow({ title, subtitle, leading, isChecked = false, onPress }: LinkRowProps): ReactNode {
  return (
    <ListRow
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      aria-selected={isChecked}
      title={title}
      subtitle={subtitle}
      maxSubtitleLines={MAX_SUBTITLE_LINES}
      leading={leading}
      trailing={
        isChecked ? (
          <Icon name="check" size={18} color="accent" />
        ) : (
          <Icon name="chevron-right" size={Sizes.smallIcon} color="textMuted" />
        )
      }
      onPress={onPress}
    />
  );
}

interface RelationshipRowProps {
  row: RowOfKind<'relationship'>;
  onOpenConcept: (conceptId: string, relationshipId: string) => void;
}

export function RelationshipRow({ row, onOpenConcept }: RelationshipRowProps): ReactNode {
  const { t } = useTranslator();
  const model = useModel();
  const { relationship, direction, otherEnd } = row;
  const title = getConceptName(model, otherEnd, t);
  const details = joinDetails(
    getRelationshipPhrase(relationship, direction, t),
    relationship.influenceStrength,
    relationship.name.trim(),
  );
  return (
    <ListRow
      aria-label={`${title}, ${details}`}
      title={title}
      subtitle={`${DIRECTION_ARROWS[direction]} ${details}`}
      maxSubtitleLines={MAX_SUBTITLE_LINES}
      leading={<TypeTile item={otherEnd} />}
      accessory={
        <IconButton
          icon="info"
          size={18}
          color="textMuted"
          label={t('properties.openRelationship', { type: getTypeName(relationship, t), name: title })}
          onPress={() => onOpenConcept(relationship.id, relationship.id)}
        />
      }
      onPress={() => onOpenConcept(otherEnd.id, relationship.id)}
    />
  );
}

export function EndRow({ row, onPress }: { row: RowOfKind<'end'>; onPress: () => void }): ReactNode {
  const { t } = useTranslator();
  const model = useModel();
  return (
    <LinkRow
      title={getConceptName(model, row.concept, t)}
      subtitle={joinDetails(t(`properties.ends.${row.role}`), getTypeName(row.concept, t))}
      leading={<TypeTile item={row.concept} />}
      onPress={onPress}
    />
  );
}

export function ItemRow({ row, onPress }: { row: RowOfKind<'item'>; onPress: () => void }): ReactNode {
  const { t } = useTranslator();
  const model = useModel();
  const title = getSceneItemName(model, row.item, t);
  const typeName = getSceneItemTypeName(model, row.item, t);
  return (
    <LinkRow
      title={title}
      subtitle={joinDetails(row.role && t(`properties.ends.${row.role}`), typeName !== title && typeName)}
      leading={<SceneItemTile model={model} item={row.item} />}
      onPress={onPress}
    />
  );
}

export function ViewRow({ row, onPress }: { row: RowOfKind<'view'>; onPress: () => void }): ReactNode {
  const { t } = useTranslator();
  const { model, view: currentView } = useWorkspace();
  const { view, occurrenceCount } = row;
  return (
    <LinkRow
      title={getDisplayName(view, t)}
      subtitle={joinDetails(
        occurrenceCount > 1 && t('properties.occurrenceCount', { count: occurrenceCount }),
        formatFolderPath(model, view),
      )}
      leading={<TypeTile item={view} />}
      isChecked={view === currentView}
      onPress={onPress}
    />
  );
}

export function WarningsRow({ count }: { count: number }): ReactNode {
  const { t } = useTranslator();
  const { openPanel } = useWorkspaceActions();
  return (
    <LinkRow
      title={t('properties.warningCount', { count })}
      leading={<IconTile name="alert-triangle" color="onWarningContainer" background="warningContainer" />}
      onPress={() => openPanel('warnings')}
    />
  );
}
