import { campaignParamsSchema, proVideoParamsSchema } from '#contract';

import { getStills } from '../assets/assets';
import type { AssetRow, JobRow } from '../db/schema';
import type { Engine } from '../engine/engine';
import type { Media } from '../engine/output';
import type { Staging } from '../engine/recipe';
import type { Frame } from '../engine/tasks/long';
import {
  findProductRow,
  getProduct,
  readCutout,
  readyProduct,
  type Product,
} from '../products/products';
import type { Services } from '../services';
import { assetFiles } from '../storage/files';
import { readFile } from '../storage/folders';
import { castCampaign, poseStaging, studioStaging } from './scenes';
import type { NewMedia, Output } from './settle';

async function makeStills(
  services: Services,
  maker: Engine['studio' | 'long'],
  product: Product,
  stagings: Staging[],
): Promise<Output> {
  const cutout = await readCutout(services, product);
  const media: NewMedia[] = [];
  for (const staging of stagings) {
    media.push({
      ...(await maker.makePicture(staging, cutout)),
      kind: 'image',
      photoId: product.photoId,
      recipe: { ...staging, cutoutFolder: product.folder },
      syntheticPerformer: staging.tool === 'campaign',
    });
  }
  return { media };
}

export async function makeStudioImage(services: Services, job: JobRow): Promise<Output> {
  const product = await getProduct(services, job);
  const staging = studioStaging(product, job.params, job.brand, job.referenceMood);
  return makeStills(services, services.engine.studio, product, [staging]);
}

export async function makeCampaign(services: Services, job: JobRow): Promise<Output> {
  const product = await getProduct(services, job);
  const params = castCampaign(campaignParamsSchema.parse(job.params), job.brand);
  const poses = Array.from({ length: params.poses }, (_, pose) =>
    poseStaging(product, params, job.brand, pose),
  );
  return makeStills(services, services.engine.long, product, poses);
}

/** A picture whose cut-out has since been edited is filmed flat: its layers would differ from it. */
async function frameOf(services: Services, picture: AssetRow): Promise<Frame> {
  const { recipe } = picture;
  const product = recipe && (await findProductRow(services.database, picture));
  if (recipe && product?.folder === recipe.cutoutFolder) {
    return { staging: recipe, cutout: await readCutout(services, readyProduct(product)) };
  }
  return { jpeg: await readFile(services, picture.folder, assetFiles.picture) };
}

export async function makeFilm(services: Services, job: JobRow): Promise<Output> {
  const { long } = services.engine;
  const pictures = await getStills(services.database, job.userId, job.inputAssetIds);
  const frames = await Promise.all(pictures.map((picture) => frameOf(services, picture)));
  const provenance = { syntheticPerformer: pictures.some((picture) => picture.syntheticPerformer) };
  const film: Media =
    job.tool === 'grid'
      ? await long.makeGridVideo(frames, provenance)
      : await long.makeProVideo(frames[0], proVideoParamsSchema.parse(job.params), provenance);
  return { media: [{ ...film, ...provenance, kind: 'video', photoId: null, recipe: null }] };
}
