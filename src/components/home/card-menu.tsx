import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MessageDialog } from '@/components/open/message-dialog';
import { RemoveButton } from '@/components/open/remove-button';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { ModalPanel } from '@/components/ui/modal-panel';
import { PanelHeader } from '@/components/ui/panel-header';
import { Spacing } from '@/constants/theme';
import type { ModelFile } from '@/lib/library/model-file';
import { formatNameAndSize } from '@/locales/formatting';
import { useTranslator } from '@/store/language-store';
import { useOpenModel } from '@/store/open-model-store';

/** The actions of one card, and the confirmation of its removal. */
export function CardMenu({ file, onClose }: { file: ModelFile; onClose: () => void }): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const { openRecent } = useOpenModel();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const name = file.displayName || t('common.untitledModel');

  function openFile(): void {
    onClose();
    openRecent(file);
  }

  if (isConfirmingRemoval) {
    return (
      <MessageDialog
        icon="trash-2"
        title={t('home.removeTitle')}
        subject={name}
        message={t('home.removeMessage')}
        onClose={onClose}
      >
        <RemoveButton fileId={file.id} onRemoved={onClose} />
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
      </MessageDialog>
    );
  }

  return (
    <ModalPanel
      height="content"
      label={t('home.cardMenu', { name })}
      onClose={onClose}
      header={<PanelHeader title={name} subtitle={formatNameAndSize(translator, file)} onClose={onClose} />}
    >
      <ScrollView bounces={false} showsVerticalScrollIndicator={false} contentContainerStyle={styles.actions}>
        <ListRow
          aria-label={t('home.openModel')}
          title={t('home.openModel')}
          leading={<IconTile name="layout" />}
          onPress={openFile}
        />
        <ListRow
          aria-label={t('home.removeFromRecent')}
          title={t('home.removeFromRecent')}
          leading={<IconTile name="trash-2" color="error" />}
          hasDivider={false}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      </ScrollView>
    </ModalPanel>
  );
}

const styles = StyleSheet.create({
  actions: { paddingBottom: Spacing.md },
});
