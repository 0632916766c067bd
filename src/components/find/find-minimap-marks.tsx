import type { ReactNode } from 'react';

export function FindMinimapMarks(_props: { zoom: number }): ReactNode {
  return null;
}
