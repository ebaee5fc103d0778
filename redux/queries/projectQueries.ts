import type {Project} from '../../models/project';
import {searchProjects} from '../../services/database/repositories/projectRepository';
import {localApi, queryDatabase} from './localApi';

const NO_PROJECTS: Project[] = [];

const projectApi = localApi.injectEndpoints({
  endpoints: build => ({
    /** The argument is a search text; an empty one matches every project. */
    projects: build.query<Project[], string>({
      query: queryDatabase(searchProjects),
      providesTags: ['projects'],
    }),
  }),
});

export const {useProjectsQuery} = projectApi;

export function useProjects(): Project[] {
  return useProjectsQuery('').data ?? NO_PROJECTS;
}

/** Undefined for a deleted project, and while the projects load. */
export function useProject(id: string | null | undefined): Project | undefined {
  return useProjects().find(project => project.id === id);
}
