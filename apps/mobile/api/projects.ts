import { projectDetailSchema, projectPageSchema, projectSchema } from '#contract';

import { http, request } from './client';

export function getProjects(cursor: string | undefined) {
  return request(projectPageSchema, { url: '/projects', params: { cursor } });
}

export function getProject(id: string) {
  return request(projectDetailSchema, { url: `/projects/${encodeURIComponent(id)}` });
}

export function renameProject(id: string, name: string) {
  return request(projectSchema, { method: 'PATCH', url: `/projects/${id}`, data: { name } });
}

export function deleteProject(id: string) {
  return http.delete(`/projects/${id}`);
}
