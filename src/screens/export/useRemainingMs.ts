import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import {
  estimateRemainingMs,
  extendSpan,
  type ProgressSpan,
} from '../../utils/remainingTime';

/** The running render's estimated time left, or null while it is unknown. */
export function useRemainingMs(): number | null {
  const { exports: exportService } = useServices();
  const [span, setSpan] = useState<ProgressSpan | null>(null);
  useEffect(
    () =>
      exportService.state.subscribe(({ progress }) => {
        const sample = { progress, timeMs: Date.now() };
        setSpan(previous => extendSpan(previous, sample));
      }),
    [exportService],
  );
  return span && estimateRemainingMs(span);
}
