import type { RefObject } from 'react';
import type { View } from 'react-native';

// What a browser's page needs to behave as a screen does. A phone's navigator does all of it.

/** Names the tab after the screen in front, and starts a screen reader at its heading. */
export function usePageTitle(_title: string, _heading: RefObject<View | null>): void {}

/** Closes an overlay when the browser's Back takes away the screen under it. */
export function useCloseOnLeaving(_visible: boolean, _close: () => void): void {}

/** Has the browser ask before a reload or a closed tab loses work. */
export function useUnloadWarning(_dirty: boolean): void {}

/** The browser has already gone back when a screen refuses to be left. This undoes that. */
export function undoBrowserBack(): void {}
