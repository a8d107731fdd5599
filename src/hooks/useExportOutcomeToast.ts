import { useEffect } from 'react';
import Toast from 'react-native-toast-message';
import { useServices } from '../context/ServicesContext';
import { isJobUnfinished, isSavedExport } from '../domain/exportJob';
import { useErrorToast } from './useActionRunner';

/** Reports the end of an export whose screen the user has left. */
export function useExportOutcomeToast(
  isExportScreenOpen: (projectId: string) => boolean,
): void {
  const { storage } = useServices();
  const showErrorToast = useErrorToast();
  useEffect(
    () =>
      storage.state.subscribe((records, previousRecords) => {
        const jobId = previousRecords.exportJobs.find(isJobUnfinished)?.id;
        const job = records.exportJobs.find(({ id }) => id === jobId);
        if (!job || isExportScreenOpen(job.projectId)) {
          return;
        }
        if (isSavedExport(job)) {
          Toast.show({ type: 'savedExport', props: { savedExport: job } });
        } else if (job.errorCode) {
          showErrorToast(job.errorCode);
        }
      }),
    [storage, isExportScreenOpen, showErrorToast],
  );
}
