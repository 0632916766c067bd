import type { ReactNode } from 'react';

const CLOSED_FIND = { matchedNodeIds: new Set<string>() };

export function FindProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export function useFind(): { readonly matchedNodeIds: ReadonlySet<string> } {
  return CLOSED_FIND;
}
