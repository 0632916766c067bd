import type { ReactNode } from 'react';

/** What `Sheet`, `Dialog` and `SidePanel` have in common. Each is shown while it is mounted. */
export interface PanelProps {
  /** The accessibility label of the panel. */
  label: string;
  onClose: () => void;
  /** Stays above the content. Dragging it moves a sheet. */
  header?: ReactNode;
  /** True if a text field in the panel takes the focus on mount. */
  hasOwnFocus?: boolean;
  children: ReactNode;
}
