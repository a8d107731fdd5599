import type { Preferences } from '../domain/preferences';
import { getPreferences } from '../domain/records';
import type { ServiceContext } from './ServiceContext';

export class PreferencesService {
  constructor(private readonly context: ServiceContext) {}

  async updatePreferences(changes: Partial<Preferences>): Promise<void> {
    await this.context.storage.commit(records => ({
      preferences: [{ ...getPreferences(records), ...changes }],
    }));
  }
}
