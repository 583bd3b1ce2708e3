import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';

import {
  factsSchema,
  stillKinds,
  type Facts,
  type PageQuery,
  type Project,
  type ProjectPage,
} from '#contract';

import type { Connection } from '../db/database';
import { pageOf } from '../db/paging';
import { assets, projects, type ProjectRow } from '../db/schema';
import { onlyRow } from '../refusals';
import type { Services } from '../services';
import { assetFiles } from '../storage/files';

const owned = (userId: string, id: string) => and(eq(projects.userId, userId), eq(projects.id, id));

export async function getProject(
  { orm }: Connection,
  userId: string,
  id: string,
): Promise<ProjectRow> {
  return onlyRow(await orm.select().from(projects).where(owned(userId, id)), 'project');
}

export function factsOf(project: Pick<ProjectRow, 'facts'>): Facts {
  return project.facts ?? factsSchema.parse({});
}

/** Moves the project to the top of Home. */
export async function touchProject(
  { now }: Services,
  { orm }: Connection,
  userId: string,
  id: string,
  changes: { name?: string; facts?: Facts } = {},
): Promise<void> {
  const touched = { ...changes, updatedAt: now(), position: sql`default` };
  onlyRow(
    await orm.update(projects).set(touched).where(owned(userId, id)).returning({ id: projects.id }),
    'project',
  );
}

async function findWithCovers(
  { database: { orm }, links }: Services,
  which: SQL | undefined,
  limit: number,
) {
  const page = orm
    .select()
    .from(projects)
    .where(which)
    .orderBy(desc(projects.position))
    .limit(limit)
    .as('page');
  const cover = orm
    .select({ id: assets.id, folder: assets.folder })
    .from(assets)
    .where(and(eq(assets.projectId, page.id), inArray(assets.kind, stillKinds)))
    .orderBy(desc(assets.position))
    .limit(1)
    .as('cover');
  const rows = await orm.select().from(page).crossJoinLateral(cover).orderBy(desc(page.position));
  return rows.map(({ page: project, cover: { id, folder } }) => ({
    ...project,
    coverAssetId: id,
    coverUrl: links.to(folder, assetFiles.thumbnail),
    createdAt: project.createdAt.toISOString(),
    updatedAt: project.updatedAt.toISOString(),
  }));
}

export async function getProjectView(
  services: Services,
  userId: string,
  id: string,
): Promise<Project & { facts: Facts | null }> {
  return onlyRow(await findWithCovers(services, owned(userId, id), 1), 'project');
}

export async function listProjects(
  services: Services,
  userId: string,
  query: PageQuery,
): Promise<ProjectPage> {
  const { rows, nextCursor } = await pageOf(projects.position, query, (older, limit) =>
    findWithCovers(services, and(eq(projects.userId, userId), older), limit),
  );
  return { projects: rows, nextCursor };
}
