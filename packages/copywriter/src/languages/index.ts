import type { CopyLanguage } from '#contract';

import type { LanguagePack } from '../grammar/pack';
import { en } from './en';

export const packs = { en } as Record<CopyLanguage, LanguagePack>;
