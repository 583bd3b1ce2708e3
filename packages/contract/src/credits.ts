export const SIGNUP_GRANT = 10;

export const costs = { studio: 1, campaignPose: 2, campaignFilm: 8, proVideo: 8, grid: 8, copy: 1 };

export function campaignCost(poses: number, withFilm: boolean): number {
  return poses * costs.campaignPose + (withFilm ? costs.campaignFilm : 0);
}

/** Ids are the product ids in both app stores, which also set the prices. */
export const creditPacks = [
  { id: 'credits_20', credits: 20 },
  { id: 'credits_60', credits: 60 },
  { id: 'credits_200', credits: 200 },
] as const;
