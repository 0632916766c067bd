import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Spacing } from '@/constants/theme';
import { useDismiss } from '@/hooks/use-dismiss';
import { useKeyboardHeight } from '@/store/keyboard-store';

import { Overlay } from './overlay';
import type { PanelProps } from './panel-props';
import { PanelSurface } from './panel-surface';

const SIZES = {
  small: { maxWidth: 360 },
  medium: { maxWidth: 440 },
  /** Has a fixed height, for a virtualized list. */
  large: { maxWidth: 640, height: 600 },
} as const;

interface DialogProps extends PanelProps {
  size?: keyof typeof SIZES;
  /** False keeps a stray tap on the backdrop from cancelling running work. */
  closesOnBackdrop?: boolean;
}

/** A modal panel, centered in the space that the safe areas and the keyboard leave. */
export function Dialog({
  size = 'medium',
  closesOnBackdrop = true,
  header,
  children,
  ...surfaceProps
}: DialogProps): ReactNode {
  const safeArea = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  useDismiss(surfaceProps.onClose);
  const margins = {
    marginTop: safeArea.top + Spacing.lg,
    marginBottom: Math.max(safeArea.bottom, keyboardHeight) + Spacing.lg,
  };

  return (
    <Overlay
      isModal
      onBackdropPress={closesOnBackdrop ? surfaceProps.onClose : undefined}
      style={styles.host}
    >
      <PanelSurface {...surfaceProps} style={[styles.dialog, SIZES[size], margins]}>
        {header}
        {children}
      </PanelSurface>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  host: { alignItems: 'center', justifyContent: 'center' },
  dialog: { width: '88%', flexShrink: 1, paddingTop: Spacing.md },
});
