import { eq } from 'drizzle-orm';

import {
  factsSchema,
  pageQuerySchema,
  projectDetailSchema,
  projectPageSchema,
  projectSchema,
  renameRequestSchema,
} from '#contract';

import { assetView, getAsset, listAssets } from '../assets/assets';
import { jobs } from '../db/schema';
import { byId, noContent, type Api } from '../http/api';
import { latestJobs } from '../jobs/jobs';
import type { Services } from '../services';
import { deleteProject } from './delete-project';
import { factsOf, getProjectView, listProjects, touchProject } from './projects';

export function projectRoutes(api: Api, services: Services): void {
  const { database } = services;

  api.get(
    '/projects',
    {
      schema: {
        summary: "The seller's projects",
        querystring: pageQuerySchema,
        response: { 200: projectPageSchema },
      },
    },
    ({ userId, query }) => listProjects(services, userId, query),
  );

  api.get(
    '/projects/:id',
    {
      schema: {
        summary: 'A project with its assets and jobs',
        params: byId,
        response: { 200: projectDetailSchema },
      },
    },
    async ({ userId, params: { id } }) => {
      const project = await getProjectView(services, userId, id);
      return {
        ...project,
        facts: factsOf(project),
        sourceAsset: assetView(services, await getAsset(database, userId, project.sourceAssetId)),
        // Jobs before assets, so that a job never shows as done without its pictures.
        jobs: await latestJobs(database, userId, eq(jobs.projectId, id)),
        ...(await listAssets(services, userId, { projectId: id })),
      };
    },
  );

  api.patch(
    '/projects/:id',
    {
      schema: {
        summary: 'Rename a project',
        params: byId,
        body: renameRequestSchema,
        response: { 200: projectSchema },
      },
    },
    async ({ userId, params: { id }, body }) => {
      await touchProject(services, database, userId, id, body);
      return getProjectView(services, userId, id);
    },
  );

  api.put(
    '/projects/:id/facts',
    {
      schema: {
        summary: "Replace the seller's facts about the product",
        params: byId,
        body: factsSchema,
        response: { 200: factsSchema },
      },
    },
    async ({ userId, params: { id }, body: facts }) => {
      await touchProject(services, database, userId, id, { facts });
      return facts;
    },
  );

  api.delete(
    '/projects/:id',
    {
      schema: {
        summary: 'Delete a project and refund its unfinished jobs',
        params: byId,
        response: noContent,
      },
    },
    async ({ userId, params }, reply) => {
      await deleteProject(services, userId, params.id);
      return reply.code(204).send();
    },
  );
}
