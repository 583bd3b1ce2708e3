import { categories } from '#contract';
import { capitalised } from '@/utils/words';

export const categoryOptions = categories.map((value) => ({ value, label: capitalised(value) }));
