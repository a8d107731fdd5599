import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { getErrorCode, type ErrorCode } from '../domain/errors';

/** Shows an error's translated message. A cancellation shows nothing. */
export function useErrorToast(): (code: ErrorCode) => void {
  const { t } = useTranslation();
  return useCallback(
    code => {
      if (code !== 'CANCELLED') {
        Toast.show({ type: 'error', text1: t(`errors.${code}`) });
      }
    },
    [t],
  );
}

/** Awaits a service call. A rejection shows a toast and resolves with false. */
export function useActionRunner(): (
  action: Promise<unknown>,
) => Promise<boolean> {
  const showErrorToast = useErrorToast();
  return useCallback(
    async action => {
      try {
        await action;
        return true;
      } catch (error) {
        showErrorToast(getErrorCode(error));
        return false;
      }
    },
    [showErrorToast],
  );
}
