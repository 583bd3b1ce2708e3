import { and, eq } from 'drizzle-orm';

import { factsToAskFor, Refusal, type ProductState, type ReadyProduct } from '#contract';
import type { Cutout, StoredPhoto } from '#imaging';

import { withAccount } from '../accounts/with-account';
import type { Connection } from '../db/database';
import { products, type AssetRow, type FoundProduct, type ProductRow } from '../db/schema';
import { fileNameOf } from '../media/file-name';
import type { Services } from '../services';
import { assetFiles, productFiles } from '../storage/files';
import { readFile } from '../storage/folders';
import { scheduleProduct } from './schedule';

export interface Product extends FoundProduct {
  photoId: string;
  folder: string;
}

/** How long a request that needs the cut-out waits for it; the app gives up after 15 s. */
export const PRODUCT_WAIT_MS = 8000;
/** A failure on our side is tried again when the seller comes back after this long. */
export const RETRY_AFTER_MS = 30_000;

type Picture = Pick<AssetRow, 'userId' | 'photoId'>;

export async function findProductRow(
  { orm }: Connection,
  { userId, photoId }: Picture,
): Promise<ProductRow | undefined> {
  if (!photoId) return undefined;
  const [row] = await orm
    .select()
    .from(products)
    .where(and(eq(products.photoId, photoId), eq(products.userId, userId)));
  return row;
}

/** The product that a picture shows, in whatever state. */
export async function getProductRow(connection: Connection, picture: Picture): Promise<ProductRow> {
  const row = await findProductRow(connection, picture);
  if (row) return row;
  throw new Refusal(
    'no_photo',
    "This picture's product photo is no longer here. Choose another picture.",
  );
}

/** Waits up to `ms` for the free step to end. */
export async function awaitProduct(
  services: Services,
  picture: Picture,
  ms: number,
): Promise<ProductRow> {
  const isDue = ({ state, updatedAt }: ProductRow) =>
    state === 'failed' && services.now().getTime() - updatedAt.getTime() > RETRY_AFTER_MS;
  const read = () => getProductRow(services.database, picture);

  const row = await read();
  if (isDue(row)) {
    await withAccount(services, row.userId, async (tx) => {
      if (isDue(await getProductRow(tx, picture)))
        await scheduleProduct(services, tx, row.userId, row.photoId);
    });
  } else if (row.state !== 'pending') return row;
  return services.signals.until(row.photoId, ms, read, ({ state }) => state !== 'pending');
}

/** Throws what the seller should be told if the photo gave no product, or has not yet. */
export function readyProduct({ photoId, state, message, folder, found }: ProductRow): Product {
  if (folder && found) return { ...found, photoId, folder };
  if (message) throw new Refusal(state === 'noProduct' ? 'no_product' : 'product_failed', message);
  throw new Refusal('product_pending', 'The photo is still being cut out. Try again in a moment.');
}

export async function getProduct(services: Services, picture: Picture): Promise<Product> {
  return readyProduct(await awaitProduct(services, picture, PRODUCT_WAIT_MS));
}

export async function readCutout(services: Services, { folder, shape }: Product): Promise<Cutout> {
  return { png: await readFile(services, folder, productFiles.cutout), shape };
}

export async function readPhoto(
  services: Services,
  { folder, hasAlpha, width, height }: AssetRow,
): Promise<StoredPhoto> {
  const [jpeg, alpha] = await Promise.all([
    readFile(services, folder, assetFiles.picture),
    hasAlpha ? readFile(services, folder, assetFiles.alpha) : null,
  ]);
  return { jpeg, alpha, width, height };
}

export function readyView(
  { links }: Services,
  product: Product,
  projectName: string,
): ReadyProduct {
  const { photoId, folder, shape, stance, reading } = product;
  const cutoutFileName = fileNameOf(projectName, '-cutout.png');
  return {
    state: 'ready',
    photoAssetId: photoId,
    revision: folder,
    cutoutUrl: links.to(folder, productFiles.cutout, cutoutFileName),
    cutoutThumbnailUrl: links.to(folder, productFiles.thumbnail),
    cutoutFileName,
    shape,
    stance,
    reading,
    factsToAskFor: factsToAskFor(reading.product),
  };
}

export function productView(
  services: Services,
  row: ProductRow,
  projectName: string,
): ProductState {
  if (row.state === 'ready') return readyView(services, readyProduct(row), projectName);
  const { photoId: photoAssetId, message } = row;
  return message
    ? { state: 'noProduct', photoAssetId, message }
    : { state: 'pending', photoAssetId };
}
