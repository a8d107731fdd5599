import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { getErrorCode, type ErrorCode } from '../../domain/errors';
import { useErrorToast } from '../../hooks/useActionRunner';

interface VideoImport {
  importVideo(): Promise<void>;
  /** Why the picked video was refused, until that is dismissed. */
  refusalCode: ErrorCode | null;
  dismissRefusal(): void;
}

export function useVideoImport(): VideoImport {
  const navigation = useNavigation();
  const { imports } = useServices();
  const showErrorToast = useErrorToast();
  const [refusalCode, setRefusalCode] = useState<ErrorCode | null>(null);

  async function importVideo(): Promise<void> {
    setRefusalCode(null);
    try {
      const project = await imports.importVideo();
      if (project) {
        navigation.navigate('Editor', { projectId: project.id });
      }
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'STORAGE_FAILED') {
        showErrorToast(code);
      } else if (code !== 'CANCELLED' && code !== 'PERMISSION_DENIED') {
        // A denied permission has its own banner.
        setRefusalCode(code);
      }
    }
  }

  return {
    importVideo,
    refusalCode,
    dismissRefusal: () => setRefusalCode(null),
  };
}
