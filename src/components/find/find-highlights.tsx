import type { ReactNode } from 'react';

import type { Rect } from '@/lib/geometry';

export function FindHighlights(_props: { region: Rect; zoom: number }): ReactNode {
  return null;
}
