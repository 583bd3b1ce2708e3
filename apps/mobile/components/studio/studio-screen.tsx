import { WithCutout } from '@/components/cutout/with-cutout';

import { StudioSetup, studioTitle } from './studio-setup';

export function StudioScreen() {
  return (
    <WithCutout {...studioTitle}>
      {(project, product) => <StudioSetup project={project} product={product} />}
    </WithCutout>
  );
}
