import type { ReactNode } from 'react';

export function FindPanel(): ReactNode {
  return null;
}
