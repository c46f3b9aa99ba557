import { atom, type PrimitiveAtom, useAtomValue, useSetAtom } from 'jotai';
import { createContext, useContext, useMemo } from 'react';

import { type ExploreState } from './explore-state';

export type UpdateExploreState = (transition: (state: ExploreState) => ExploreState) => void;

/** Each Explore screen in the navigation stack has its own atom. */
export const ExploreAtomContext = createContext<PrimitiveAtom<ExploreState> | null>(null);

export function useExploreAtom(): PrimitiveAtom<ExploreState> {
  const stateAtom = useContext(ExploreAtomContext);
  if (!stateAtom) throw new Error('useExploreAtom must be called below an ExploreAtomContext provider');
  return stateAtom;
}

/** Renders the calling component again only when the property `key` changes. */
export function useExploreValue<Key extends keyof ExploreState>(key: Key): ExploreState[Key] {
  const stateAtom = useExploreAtom();
  return useAtomValue(useMemo(() => atom((get) => get(stateAtom)[key]), [stateAtom, key]));
}

export function useUpdateExploreState(): UpdateExploreState {
  return useSetAtom(useExploreAtom());
}
