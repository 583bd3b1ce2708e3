import { createStored } from './stored';

export const blankCatalogue = { title: '', ids: [] as string[], coverId: '' };

/** The catalogue being put together, and the tab to come back to. */
export const useCatalogueDraft = createStored('catalogue-draft', {
  ...blankCatalogue,
  tab: 'new' as 'new' | 'made',
});
