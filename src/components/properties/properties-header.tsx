import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { PanelHeader } from '@/components/ui/panel-header';
import { ITEM_ICONS, TypeTile } from '@/components/ui/type-tile';
import { Sizes } from '@/constants/theme';
import type { Model } from '@/lib/model/model';
import { hasBodyText, type ResolvedSubject } from '@/lib/properties/resolve-subject';
import { getDisplayName, getSceneItemTypeName, getTypeName } from '@/locales/item-names';
import type { Translate } from '@/locales/translator';
import { useTranslator } from '@/store/language-store';
import { useServices } from '@/store/services-store';
import { useWorkspace } from '@/store/workspace-store';

import { getSceneItemName, joinDetails } from './descriptions';

const SUBTITLE_TILE_SIZE = 22;

interface PropertiesHeaderProps {
  subject: ResolvedSubject;
  /** Absent if there is no previous subject. */
  onBack?: () => void;
  onClose: () => void;
}

export function PropertiesHeader({ subject, onBack, onClose }: PropertiesHeaderProps): ReactNode {
  const { t } = useTranslator();
  const { model, modelName } = useWorkspace();
  const { title, subtitle } =
    subject.kind === 'model'
      ? { title: modelName, subtitle: t('archimate.model') }
      : getHeading(model, subject, t);
  useChangeAnnouncement(joinDetails(title, subtitle));

  // Back takes the position of the tile, because a narrow panel has no room for both beside the title.
  return (
    <PanelHeader
      title={title}
      subtitle={subtitle}
      subtitleIcon={onBack && <SubjectTile subject={subject} size={SUBTITLE_TILE_SIZE} />}
      leading={
        onBack ? (
          <View style={styles.back}>
            <IconButton icon="arrow-left" label={t('properties.back')} onPress={onBack} />
          </View>
        ) : (
          <SubjectTile subject={subject} size={Sizes.touchTarget} />
        )
      }
      onClose={onClose}
    />
  );
}

function SubjectTile({ subject, size }: { subject: ResolvedSubject; size: number }): ReactNode {
  if (subject.kind === 'model') return <IconTile name="layers" size={size} />;
  if (subject.kind !== 'item') return <TypeTile item={subject} size={size} />;
  const { sceneItem } = subject;
  return (
    <IconTile name={ITEM_ICONS[sceneItem.kind === 'node' ? sceneItem.nodeKind : 'connection']} size={size} />
  );
}

/** An item without a name has its type as the title. */
function getHeading(
  model: Model,
  subject: Exclude<ResolvedSubject, { kind: 'model' }>,
  t: Translate,
): { title: string; subtitle: string } {
  if (subject.kind === 'item') {
    const { sceneItem } = subject;
    const typeName = getSceneItemTypeName(model, sceneItem, t);
    return hasBodyText(sceneItem) || sceneItem.label.trim() === ''
      ? { title: typeName, subtitle: t('properties.annotation') }
      : { title: getSceneItemName(model, sceneItem, t), subtitle: typeName };
  }
  const unnamedLabel = t(subject.kind === 'relationship' ? 'properties.relationship' : 'properties.unnamed');
  return {
    title: getDisplayName(subject, t),
    subtitle: joinDetails(
      subject.name.trim() === '' ? unnamedLabel : getTypeName(subject, t),
      subject.kind !== 'view' && subject.specialization && `«${subject.specialization}»`,
    ),
  };
}

/** The panel keeps the screen reader's focus while its subject changes, so the change is announced. */
function useChangeAnnouncement(message: string): void {
  const { screenReader } = useServices();
  const previousMessage = useRef(message);
  useEffect(() => {
    if (message !== previousMessage.current) screenReader.announce(message);
    previousMessage.current = message;
  }, [screenReader, message]);
}

const styles = StyleSheet.create({
  // The button keeps its position under titles of any height, for repeated taps.
  back: { alignSelf: 'flex-start' },
});
