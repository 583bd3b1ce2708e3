import type { CopyLanguage } from '#contract';

import type { LanguagePack } from '../grammar/pack';
import { de } from './de';
import { en } from './en';
import { fr } from './fr';

export const packs = { en, fr, de } as Record<CopyLanguage, LanguagePack>;
