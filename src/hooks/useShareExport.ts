import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import type { SavedExport } from '../domain/exportJob';
import { useActionRunner } from './useActionRunner';

interface ShareExport {
  shareExport(): Promise<void>;
  /** iOS copies the video out of Photos first, which can take seconds. */
  isSharing: boolean;
}

export function useShareExport(savedExport: SavedExport): ShareExport {
  const { gallery } = useServices();
  const runAction = useActionRunner();
  const [isSharing, setIsSharing] = useState(false);

  async function shareExport(): Promise<void> {
    setIsSharing(true);
    await runAction(gallery.shareExport(savedExport));
    setIsSharing(false);
  }

  return { shareExport, isSharing };
}
