import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useServices } from '../../context/ServicesContext';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';

interface LoudnessCacheControls {
  /** Null until measured. */
  cacheBytes: number | null;
  clearCache(): Promise<void>;
}

export function useLoudnessCache(): LoudnessCacheControls {
  const { t } = useTranslation();
  const { loudness } = useServices();
  const runAction = useActionRunner();
  const [cacheBytes, setCacheBytes] = useState<number | null>(null);
  const measureCache = useCallback(
    async () => setCacheBytes(await loudness.getCacheBytes()),
    [loudness],
  );
  useRefreshOnReturn(measureCache);

  async function clearCache(): Promise<void> {
    if (await runAction(loudness.clearCache().finally(measureCache))) {
      Toast.show({ type: 'success', text1: t('settings.cacheCleared') });
    }
  }

  return { cacheBytes, clearCache };
}
