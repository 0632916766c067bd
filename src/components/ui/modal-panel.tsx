import type { ReactNode } from 'react';

import { useLayout } from '@/hooks/use-layout';

import { Dialog } from './dialog';
import { Sheet, type SheetProps } from './sheet';

interface ModalPanelProps extends SheetProps {
  /** Use `full` for a virtualized list. */
  height: 'content' | 'full';
}

/** A bottom sheet in the compact layouts and a centered dialog in the wide one. */
export function ModalPanel({ height, ...panelProps }: ModalPanelProps): ReactNode {
  return useLayout() === 'wide' ? (
    <Dialog {...panelProps} size={height === 'full' ? 'large' : 'medium'} />
  ) : (
    <Sheet {...panelProps} height={height} />
  );
}
