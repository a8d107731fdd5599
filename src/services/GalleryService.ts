import { AppError } from '../domain/errors';
import type { SavedExport } from '../domain/exportJob';
import type { ServiceContext } from './ServiceContext';

/** Opens exports that were saved to the gallery, where users can delete them. */
export class GalleryService {
  private isSharing = false;

  constructor(private readonly context: ServiceContext) {}

  /** Rejects with `EXPORT_MISSING` if the export has left the gallery. */
  async requireExport({ outputUri }: SavedExport): Promise<void> {
    if (!(await this.context.engine.isUriReadable(outputUri))) {
      throw new AppError('EXPORT_MISSING', `${outputUri} is not readable`);
    }
  }

  /** Ignores a repeated call while the share sheet opens or is open. */
  async shareExport(savedExport: SavedExport): Promise<void> {
    if (this.isSharing) {
      return;
    }
    const { engine, shareSheet } = this.context;
    this.isSharing = true;
    try {
      await this.requireExport(savedExport);
      const uri = await engine.prepareShareUri(savedExport.outputUri);
      await shareSheet.shareVideo(uri);
    } finally {
      this.isSharing = false;
    }
  }
}
