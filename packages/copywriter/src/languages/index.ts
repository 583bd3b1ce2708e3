import type { CopyLanguage } from '#contract';

import type { LanguagePack } from '../grammar/pack';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { pt } from './pt';

export const packs: Record<CopyLanguage, LanguagePack> = { en, fr, de, es, it, pt };
