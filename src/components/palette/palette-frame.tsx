import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryField } from '@/components/find/query-field';
import { Button } from '@/components/ui/button';
import { ModalPanel } from '@/components/ui/modal-panel';
import { Spacing } from '@/constants/theme';
import { useTranslator } from '@/store/language-store';
import { usePalette, usePaletteQuery } from '@/store/palette-store';

interface PaletteFrameProps {
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** The sheet or dialog with the query field. */
export function PaletteFrame({ onSubmit, onClose, children }: PaletteFrameProps): ReactNode {
  const { t } = useTranslator();
  const query = usePaletteQuery();
  const { changeQuery } = usePalette();
  // A property search needs no typing, and the keyboard would hide half of its results.
  const [shouldFocus] = useState(!query.isExactProperty);

  const header = (
    <View style={styles.header}>
      <QueryField
        label={t('workspace.palette')}
        placeholder={t('palette.placeholder')}
        value={query.text}
        autoFocus={shouldFocus}
        onChangeText={changeQuery}
        onSubmitEditing={onSubmit}
        style={styles.field}
      />
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </View>
  );

  return (
    <ModalPanel
      height="full"
      label={t('workspace.palette')}
      header={header}
      hasOwnFocus={shouldFocus}
      onClose={onClose}
    >
      {children}
    </ModalPanel>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xs,
    paddingLeft: Spacing.lg,
    paddingRight: Spacing.xs,
    paddingBottom: Spacing.xs,
  },
  field: { flex: 1 },
});
