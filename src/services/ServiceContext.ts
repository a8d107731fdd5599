import type { AppDependencies } from '../modules/AppDependencies';
import type { AppFiles } from './AppFiles';
import type { StorageService } from './storage/StorageService';

/** What every service receives. */
export interface ServiceContext extends AppDependencies {
  storage: StorageService;
  files: AppFiles;
}
