import type { ComponentProps } from 'react';

import { Screen } from '@/components/layout/screen';
import { StepDots } from '@/components/ui/step-dots';

const STEPS = 3;

export function StepFrame({ step, ...screen }: ComponentProps<typeof Screen> & { step: number }) {
  return <Screen pinned={<StepDots step={step} count={STEPS} />} {...screen} />;
}
