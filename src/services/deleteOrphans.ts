import { hasReusableRender } from '../domain/exportJob';
import { findProject } from '../domain/records';
import {
  LOUDNESS_DIRECTORY,
  RENDERS_DIRECTORY,
  SOURCES_DIRECTORY,
  THUMBNAILS_DIRECTORY,
} from './AppFiles';
import type { ServiceContext } from './ServiceContext';

async function deleteUnreferencedFiles(
  { fileSystem, files }: ServiceContext,
  directory: string,
  referencedPaths: string[],
): Promise<void> {
  const referenced = new Set(referencedPaths);
  const entries = await fileSystem.listFiles(directory);
  const paths = entries.map(entry => `${directory}/${entry.name}`);
  await files.discardFiles(paths.filter(path => !referenced.has(path)));
}

async function deleteOrphanedProjectData(
  context: ServiceContext,
): Promise<void> {
  const { files, storage } = context;
  // A source copy may be the user's only one, so all stay if a record may be lost.
  if (!(await storage.hasAllRecords('projects'))) {
    return;
  }
  const records = storage.state.getState();
  const paths = records.projects
    .flatMap(project => [project.sourceUri, project.thumbnailUri ?? []].flat())
    .map(relativePath => files.getDataPath(relativePath));
  for (const directory of [SOURCES_DIRECTORY, THUMBNAILS_DIRECTORY]) {
    await deleteUnreferencedFiles(context, files.getDataPath(directory), paths);
  }
  const projectIds = await storage.listSegmentProjectIds();
  await storage.deleteSegments(
    projectIds.filter(projectId => !findProject(records, projectId)),
  );
}

async function deleteOrphanedRenders(context: ServiceContext): Promise<void> {
  const { files, storage } = context;
  const records = storage.state.getState();
  const paths = records.exportJobs
    .filter(job => {
      const project = findProject(records, job.projectId);
      return project && hasReusableRender(job, project);
    })
    .map(job => files.getRenderPath(job.id));
  const directory = files.getDataPath(RENDERS_DIRECTORY);
  await deleteUnreferencedFiles(context, directory, paths);
}

async function deleteOrphanedLoudness(context: ServiceContext): Promise<void> {
  const { files, storage } = context;
  const paths = storage.state
    .getState()
    .loudnessCaches.map(cache => files.getCachePath(cache.fileUri));
  const directory = files.getCachePath(LOUDNESS_DIRECTORY);
  await deleteUnreferencedFiles(context, directory, paths);
}

/**
 * Deletes what a killed process left behind. Runs at launch, before any job
 * can start. Never rejects, since the next launch tries again.
 */
export async function deleteOrphans(context: ServiceContext): Promise<void> {
  if (!context.storage.hasReadAllKeys()) {
    return;
  }
  await Promise.allSettled([
    deleteOrphanedProjectData(context),
    deleteOrphanedRenders(context),
    deleteOrphanedLoudness(context),
  ]);
}
