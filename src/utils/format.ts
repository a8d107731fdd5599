import type { Size } from '../domain/crop';
import type { ExportJob } from '../domain/exportJob';

const MINUS_SIGN = '−';
const BYTE_UNITS = ['kB', 'MB', 'GB'];

/** Formats as `m:ss`. Minutes are not carried into hours. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

/** Uses decimal units, as the galleries of Android and iOS do. */
export function formatBytes(sizeBytes: number): string {
  let value = sizeBytes / 1000;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex++;
  }
  const fractionDigits = unitIndex > 0 && value < 10 ? 1 : 0;
  return `${value.toFixed(fractionDigits)} ${BYTE_UNITS[unitIndex]}`;
}

export function formatSigned(value: number): string {
  return String(value).replace('-', MINUS_SIGN);
}

export function formatSize({ width, height }: Size): string {
  return `${width} × ${height}`;
}

export function getPercent(fraction: number): number {
  return Math.round(fraction * 100);
}

export function formatPercent(fraction: number): string {
  return `${formatSigned(getPercent(fraction))}%`;
}

export function getOutputSize(job: ExportJob): Size {
  return { width: job.outputWidth, height: job.outputHeight };
}

export function formatExportSummary(job: ExportJob): string {
  return [
    formatDuration(job.outputDurationMs),
    formatSize(getOutputSize(job)),
    formatBytes(job.outputBytes),
  ].join(' · ');
}
