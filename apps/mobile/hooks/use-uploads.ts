import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { Asset, Box } from '#contract';
import { addReferenceLink, uploadAsset } from '@/api/assets';
import type { LocalFile } from '@/utils/device/local-file';
import { copyForUpload, openPhoto, type Photo } from '@/utils/photo/intake';

import { refreshProject } from './use-projects';
import { useRetryKey } from './use-retry-key';

interface NewProduct {
  photo: Photo;
  crop?: Box;
  name: string;
}

export function useCreateProject() {
  const withRetryKey = useRetryKey();
  const [progress, setProgress] = useState(0);
  const create = useMutation({
    mutationFn: async (product: NewProduct) => {
      setProgress(0);
      const file = await copyForUpload(product.photo, product.crop);
      const { project } = await withRetryKey(product, (idempotencyKey) =>
        uploadAsset(file, { name: product.name }, { idempotencyKey, onProgress: setProgress }),
      );
      void refreshProject(project.id);
      return project;
    },
  });
  return { ...create, progress };
}

/** Takes a file from the gallery, or a link for the server to fetch. */
export function useAddReference(projectId: string, onAdded: (reference: Asset) => void) {
  return useMutation({
    mutationFn: async (source: LocalFile | string) => {
      if (typeof source === 'string') return addReferenceLink(projectId, source);
      const file = await copyForUpload(await openPhoto(source, { anySize: true }));
      return uploadAsset(file, { projectId, kind: 'reference' });
    },
    onSuccess: ({ asset }) => {
      void refreshProject(projectId);
      onAdded(asset);
    },
  });
}
