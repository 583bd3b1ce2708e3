import { copyParamsSchema, type CopyParams, type Facts } from '#contract';

import { createStored } from './stored';

interface CopyChoices extends Pick<CopyParams, 'outputs' | 'language' | 'marketplace'> {
  /** Typed, where the server's larger model writes in any language. It wins over `language`. */
  otherLanguage: string;
}

/** Work in progress on the Copy screen, stored so that nothing typed is lost by leaving it. */
interface CopyDesk {
  choices: CopyChoices;
  /** Not yet saved, by project. */
  facts: Partial<Record<string, Facts>>;
  /** Not yet saved, by card version. */
  edits: Partial<Record<string, string>>;
  /** The version shown, by the card's newest version, so that a newer one takes over. */
  shown: Partial<Record<string, string>>;
}

export const useCopyDesk = createStored<CopyDesk>('copy-desk', {
  choices: { ...copyParamsSchema.parse({}), otherLanguage: '' },
  facts: {},
  edits: {},
  shown: {},
});

export function chooseCopy(changes: Partial<CopyChoices>): void {
  useCopyDesk.setState(({ choices }) => ({ choices: { ...choices, ...changes } }));
}

/** Sets one entry, or with undefined drops it. */
export function jot<Tray extends 'facts' | 'edits' | 'shown'>(
  tray: Tray,
  id: string,
  value: CopyDesk[Tray][string],
): void {
  useCopyDesk.setState((desk) => ({ [tray]: { ...desk[tray], [id]: value } }));
}
