import type { ProcessGroup } from './ProcessGroup';
import { getInputArguments, type SourceHeader } from './readSourceHeader';
import { getDisplaySize, getVideoFilters } from './videoFilters';

const POSITION_FRACTION = 0.1;
const MAX_SIDE_PIXELS = 960;

/** Writes the frame on display a tenth into the source, as JPEG. */
export async function writeThumbnail(
  processes: ProcessGroup,
  source: SourceHeader,
  outputPath: string,
): Promise<void> {
  const { width, height } = getDisplaySize(source.video);
  const scale = Math.min(1, MAX_SIDE_PIXELS / Math.max(width, height));
  const filters = [
    // A static screen may have no frame at or after the position.
    'tpad=stop=-1:stop_mode=clone',
    'fps=30:start_time=0:round=up',
    ...getVideoFilters(source.video, {
      x: 0,
      y: 0,
      width: width - (width % 2),
      height: height - (height % 2),
    }),
    `scale=iw*${scale}:-1:in_color_matrix=bt709:out_color_matrix=bt601:out_range=pc`,
  ];
  // prettier-ignore
  processes.startProcess('ffmpeg', [
    '-v', 'error', '-nostdin', '-abort_on', 'empty_output',
    '-noaccurate_seek', '-ss', `${source.declaredDurationMs * POSITION_FRACTION}ms`,
    ...getInputArguments(source.path),
    '-map', `0:${source.video.index}`, '-vf', filters.join(','),
    '-frames:v', '1', '-q:v', '4', '-f', 'mjpeg', `file:${outputPath}`,
  ]);
  await processes.waitForExit();
}
