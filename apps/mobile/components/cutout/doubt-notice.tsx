import { router } from 'expo-router';

import type { ReadyProduct } from '#contract';
import { Notice } from '@/components/ui/notice';
import { projectPath } from '@/utils/navigation';

export function DoubtNotice({ projectId, product }: { projectId: string; product: ReadyProduct }) {
  if (!product.shape.doubtful) return null;
  return (
    <Notice
      tone="warning"
      message="This cut-out may have missed a part. Checking it is free."
      action={{ label: 'Check it', onPress: () => router.push(projectPath(projectId, 'fix')) }}
    />
  );
}
