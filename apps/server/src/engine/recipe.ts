import type { CampaignScene, StudioScene } from '#imaging';

/** How one of our pictures was made, without the cut-out, which stays with its photo. */
export type Staging =
  | { tool: 'studio'; scene: Omit<StudioScene, 'cutout'> }
  | { tool: 'campaign'; scene: Omit<CampaignScene, 'cutout'>; pose: number };

/** Kept with the picture, so that a film can rebuild its layers and move through them. */
export type Recipe = Staging & { cutoutFolder: string };
