import { create } from 'zustand';

import type { Box } from '#contract';
import type { Photo } from '@/utils/photo/intake';

import { onSignOut } from './session';

interface Draft {
  photo?: Photo;
  /** Missing for a photo that cannot be shown here. */
  crop?: Box;
  name: string;
}

/** What Capture's steps have gathered. A typed name stays until a project has taken it. */
export const useNewProduct = create<Draft>(() => ({ name: '' }));

onSignOut(() => useNewProduct.setState({ name: '' }, true));
