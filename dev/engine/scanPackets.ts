import { once } from 'node:events';
import { createInterface } from 'node:readline';

import type { ProcessGroup } from './ProcessGroup';
import { getInputArguments, type SourceHeader } from './readSourceHeader';

const FRAME_RATE_SAMPLE_COUNT = 300;

export interface PacketSummary {
  /** The end of each stream's last packet, by stream index. */
  endsUs: Map<number, number>;
  firstFrameTimestampsUs: number[];
  frameCount: number;
  videoBytes: number;
  /** True if the file ends inside a packet or a container element. */
  hasAbruptEnd: boolean;
}

/** Reads every packet without decoding it. Times are media timestamps. */
export async function scanPackets(
  processes: ProcessGroup,
  source: SourceHeader,
): Promise<PacketSummary> {
  // prettier-ignore
  const { output, log } = processes.startProcess('ffprobe', [
    '-v', 'error', '-of', 'csv=print_section=0', '-show_entries',
    'packet=stream_index,pts_time,dts_time,duration_time,size',
    ...getInputArguments(source.path),
  ]);

  const endsUs = new Map<number, number>();
  const firstFrameTimestampsUs: number[] = [];
  let frameCount = 0;
  let videoBytes = 0;
  const lines = createInterface(output).on('line', line => {
    // An unknown value is printed as N/A.
    const [streamIndex, pts, dts, duration, size] = line.split(',').map(Number);
    const timestampUs = Math.round((Number.isNaN(pts) ? dts : pts) * 1e6);
    if (Number.isNaN(timestampUs)) {
      return;
    }
    const endUs = timestampUs + Math.round((duration || 0) * 1e6);
    endsUs.set(streamIndex, Math.max(endsUs.get(streamIndex) ?? 0, endUs));
    if (streamIndex === source.video.index) {
      frameCount++;
      videoBytes += size;
      if (frameCount <= FRAME_RATE_SAMPLE_COUNT) {
        firstFrameTimestampsUs.push(timestampUs);
      }
    }
  });
  await once(lines, 'close');
  await processes.waitForExit();

  const hasAbruptEnd = /partial file|ended prematurely/.test(await log);
  return {
    endsUs,
    firstFrameTimestampsUs,
    frameCount,
    videoBytes,
    hasAbruptEnd,
  };
}
