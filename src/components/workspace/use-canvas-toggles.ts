import { useState } from 'react';

import { useSettings } from '@/store/settings-store';

export interface CanvasToggles {
  readonly showsGrid: boolean;
  readonly showsMinimap: boolean;
  readonly toggleGrid: () => void;
  readonly toggleMinimap: () => void;
}

/** The grid and the minimap start from Settings. Toggling them in the workspace changes no default. */
export function useCanvasToggles(): CanvasToggles {
  const { settings } = useSettings();
  const [showsGrid, toggleGrid] = useToggleWithDefault(settings.showGrid);
  const [showsMinimap, toggleMinimap] = useToggleWithDefault(settings.showMinimap);
  return { showsGrid, showsMinimap, toggleGrid, toggleMinimap };
}

/** The value returns to `defaultValue` whenever that changes. */
function useToggleWithDefault(defaultValue: boolean): [boolean, () => void] {
  const [state, setState] = useState({ defaultValue, value: defaultValue });
  if (state.defaultValue !== defaultValue) setState({ defaultValue, value: defaultValue });
  return [state.value, () => setState((previous) => ({ ...previous, value: !previous.value }))];
}
