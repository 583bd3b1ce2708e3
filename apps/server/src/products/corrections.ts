import { eq } from 'drizzle-orm';

import {
  findKind,
  Refusal,
  type CutoutEdit,
  type Preview,
  type ReadingCorrection,
} from '#contract';

import { withAccount } from '../accounts/with-account';
import { getAsset } from '../assets/assets';
import type { Transaction } from '../db/database';
import { products, type AssetRow } from '../db/schema';
import type { Services } from '../services';
import { productFiles } from '../storage/files';
import { readFile, storeFiles, sweepLitter } from '../storage/folders';
import {
  getProduct,
  getProductRow,
  readCutout,
  readPhoto,
  readyProduct,
  type Product,
} from './products';

/** Changes the product as it is now, which slow work since it was first read may have outdated. */
function update(
  services: Services,
  picture: AssetRow,
  change: (product: Product, tx: Transaction) => Partial<Product> | Promise<Partial<Product>>,
): Promise<Product> {
  return withAccount(services, picture.userId, async (tx) => {
    const before = readyProduct(await getProductRow(tx, picture));
    const after = { ...before, ...(await change(before, tx)) };
    const { photoId, folder, ...found } = after;
    await tx.orm.update(products).set({ folder, found }).where(eq(products.photoId, photoId));
    return after;
  });
}

export async function correctReading(
  services: Services,
  picture: AssetRow,
  correction: ReadingCorrection,
): Promise<Product> {
  const known = await getProduct(services, picture);
  const { product = known.reading.product } = correction;
  if (product === known.reading.product) {
    return update(services, picture, ({ reading }) => ({ reading: { ...reading, ...correction } }));
  }

  // Another kind of product has another size, and may stand another way.
  const stance = await services.engine.studio.chooseStance(
    await readCutout(services, known),
    product,
  );
  return update(services, picture, ({ reading }) => {
    const category = findKind(product)?.category ?? reading.category;
    const others = reading.alternatives.filter(
      (noun) => noun !== product && noun !== reading.product,
    );
    // What was replaced stays on offer, so that one more tap undoes the first.
    const alternatives = [reading.product, ...others].slice(
      0,
      Math.max(1, reading.alternatives.length),
    );
    return { stance, reading: { ...reading, category, alternatives, ...correction } };
  });
}

export async function labelTextOf(services: Services, picture: AssetRow): Promise<string[]> {
  const product = await getProduct(services, picture);
  if (product.labelRead) return product.reading.labelText;
  const labelText = await services.engine.reader.readLabel(
    (await readCutout(services, product)).png,
  );
  await update(services, picture, ({ reading }) => ({
    labelRead: true,
    reading: { ...reading, labelText },
  }));
  return labelText;
}

async function readForEditing(services: Services, picture: AssetRow) {
  const product = await getProduct(services, picture);
  const [photo, editState] = await Promise.all([
    readPhoto(services, await getAsset(services.database, picture.userId, product.photoId)),
    readFile(services, product.folder, productFiles.editState),
  ]);
  return { product, photo, editState };
}

export async function previewEdits(
  services: Services,
  picture: AssetRow,
  edits: CutoutEdit[],
): Promise<Preview> {
  const { photo, editState } = await readForEditing(services, picture);
  return services.engine.cutter.previewCutout(photo, editState, edits);
}

export async function saveEdits(
  services: Services,
  picture: AssetRow,
  edits: CutoutEdit[],
): Promise<Product> {
  const { product, photo, editState } = await readForEditing(services, picture);
  const { files, shape, stance } = await services.engine.cutter.editCutout(
    photo,
    editState,
    edits,
    product.reading.product,
  );
  const saved = await storeFiles(services, [files], ([folder], claim) =>
    update(services, picture, async (current, tx) => {
      if (current.folder !== product.folder) {
        throw new Refusal(
          'cutout_changed',
          'The cut-out was changed meanwhile. Save again to replace it.',
        );
      }
      await claim(tx);
      return { folder, shape, stance, edits };
    }),
  );
  await sweepLitter(services);
  return saved;
}
