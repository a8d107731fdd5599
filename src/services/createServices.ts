import type { AppDependencies } from '../modules/AppDependencies';
import { AnalysisService } from './AnalysisService';
import { AppFiles } from './AppFiles';
import { deleteOrphans } from './deleteOrphans';
import { ExportService } from './ExportService';
import { GalleryService } from './GalleryService';
import { ImportService } from './ImportService';
import { LoudnessService } from './LoudnessService';
import { PermissionService } from './PermissionService';
import { PreferencesService } from './PreferencesService';
import { ProjectService } from './ProjectService';
import { ProjectTaskQueue } from './ProjectTaskQueue';
import { SourceService } from './SourceService';
import { StorageService } from './storage/StorageService';

export interface Services {
  analysis: AnalysisService;
  exports: ExportService;
  files: AppFiles;
  gallery: GalleryService;
  galleryAccess: PermissionService;
  imports: ImportService;
  loudness: LoudnessService;
  preferences: PreferencesService;
  projects: ProjectService;
  sources: SourceService;
  storage: StorageService;
}

/** Launches the app's services: loads the records and deletes orphaned files. */
export async function createServices(
  dependencies: AppDependencies,
): Promise<Services> {
  const storage = new StorageService(dependencies);
  const files = new AppFiles(dependencies.fileSystem);
  const context = { ...dependencies, storage, files };
  await storage.loadRecords();
  await deleteOrphans(context);

  const tasks = new ProjectTaskQueue();
  const galleryAccess = new PermissionService(context);
  const sources = new SourceService(context);
  const loudness = new LoudnessService(context, sources);
  const analysis = new AnalysisService(context, loudness, tasks);
  const exportService = new ExportService({
    ...context,
    analysis,
    galleryAccess,
    sources,
  });
  return {
    analysis,
    exports: exportService,
    files,
    gallery: new GalleryService(context),
    galleryAccess,
    imports: new ImportService(context, galleryAccess, sources),
    loudness,
    preferences: new PreferencesService(context),
    projects: new ProjectService(context, exportService, sources, tasks),
    sources,
    storage,
  };
}
