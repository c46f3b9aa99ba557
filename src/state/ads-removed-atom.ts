import { atom } from 'jotai';

/** Null until the cached flag or the store has answered. Ads are shown only while it is false. */
export const adsRemovedAtom = atom<boolean | null>(null);
