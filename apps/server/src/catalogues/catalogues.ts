import { and, desc, eq } from 'drizzle-orm';

import type { Catalogue, CataloguePage, CatalogueRequest, PageQuery } from '#contract';

import { newToken } from '../accounts/tokens';
import { withAccount } from '../accounts/with-account';
import { getStills } from '../assets/assets';
import { getBrand } from '../brand/brand';
import { pageOf } from '../db/paging';
import { catalogues, type CatalogueRow } from '../db/schema';
import { fileNameOf } from '../media/file-name';
import { onlyRow } from '../refusals';
import type { Services } from '../services';
import { assetFiles, CATALOGUE_FILE } from '../storage/files';
import { readFile, storeFiles, sweepLitter } from '../storage/folders';

const SHARE_TOKEN_BYTES = 18;

export function catalogueView({ settings }: Services, row: CatalogueRow): Catalogue {
  return {
    ...row,
    pdfUrl: `${settings.publicUrl ?? ''}/shared/${row.shareToken}`,
    fileName: fileNameOf(row.title, '.pdf'),
    createdAt: row.createdAt.toISOString(),
  };
}

export async function createCatalogue(
  services: Services,
  userId: string,
  request: CatalogueRequest,
): Promise<Catalogue> {
  const { title, assetIds, coverAssetId = assetIds[0] } = request;
  const shown = [coverAssetId, ...assetIds];
  const pictures = await getStills(services.database, userId, shown);
  const [cover, ...pages] = await Promise.all(
    pictures.map(async ({ folder, projectName }) => ({
      image: await readFile(services, folder, assetFiles.picture),
      caption: projectName,
    })),
  );
  const brand = await getBrand(services, userId);
  const pdf = await services.engine.long.makeCatalogue({ title, brand, cover: cover.image, pages });

  return storeFiles(services, [{ [CATALOGUE_FILE]: pdf }], ([folder], claim) =>
    withAccount(services, userId, async (tx) => {
      // A picture that was deleted while the PDF was made must not live on in it.
      await getStills(tx, userId, shown);
      const shareToken = newToken(SHARE_TOKEN_BYTES);
      const [row] = await tx.orm
        .insert(catalogues)
        .values({
          userId,
          title,
          assetIds,
          coverAssetId,
          folder,
          shareToken,
          createdAt: services.now(),
        })
        .returning();
      await claim(tx);
      return catalogueView(services, row);
    }),
  );
}

export async function listCatalogues(
  services: Services,
  userId: string,
  query: PageQuery,
): Promise<CataloguePage> {
  const { rows, nextCursor } = await pageOf(catalogues.position, query, (older, limit) =>
    services.database.orm
      .select()
      .from(catalogues)
      .where(and(eq(catalogues.userId, userId), older))
      .orderBy(desc(catalogues.position))
      .limit(limit),
  );
  return { catalogues: rows.map((row) => catalogueView(services, row)), nextCursor };
}

export async function getSharedCatalogue(
  { database }: Services,
  shareToken: string,
): Promise<CatalogueRow> {
  return onlyRow(
    await database.orm.select().from(catalogues).where(eq(catalogues.shareToken, shareToken)),
    'catalogue',
  );
}

export async function deleteCatalogue(
  services: Services,
  userId: string,
  id: string,
): Promise<void> {
  const own = and(eq(catalogues.id, id), eq(catalogues.userId, userId));
  onlyRow(await services.database.orm.delete(catalogues).where(own).returning(), 'catalogue');
  await sweepLitter(services);
}
