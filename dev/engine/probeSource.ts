import { AppError } from '../../src/domain/errors';
import type { VideoProbe } from '../../src/modules/SilenceEngine';
import type { ProcessGroup } from './ProcessGroup';
import type { SourceHeader, Track } from './readSourceHeader';
import { type PacketSummary, scanPackets } from './scanPackets';
import { getDisplaySize } from './videoFilters';

const NAMED_CODECS = ['h264', 'hevc', 'vp9', 'av1'];
/** The core's tolerance for inexact headers would pass most of a short clip. */
const MAX_ABRUPT_END_LOSS_MS = 100;

export async function probeSource(
  processes: ProcessGroup,
  source: SourceHeader,
): Promise<VideoProbe> {
  const packets = await scanPackets(processes, source);
  const readableEndUs = getReadableEndUs(source.video, packets);
  const { fps, isTruncated } = await processes.queryHost<{
    fps: number;
    isTruncated: boolean;
  }>('inspect-timing', [
    source.declaredDurationMs,
    readableEndUs,
    ...packets.firstFrameTimestampsUs,
  ]);
  const missingMs = source.declaredDurationMs - readableEndUs / 1000;
  if (
    isTruncated ||
    (packets.hasAbruptEnd && missingMs > MAX_ABRUPT_END_LOSS_MS) ||
    packets.frameCount === 0
  ) {
    throw new AppError(
      'SOURCE_DAMAGED',
      `${source.path} ends before its declared ${source.declaredDurationMs} ms`,
    );
  }

  const trackEndsUs = [source.video, ...source.audioTracks].map(
    track => getIndexedEndUs(track) ?? packets.endsUs.get(track.index) ?? 0,
  );
  const durationMs = Math.round(
    (Math.max(...trackEndsUs) - source.originUs) / 1000,
  );
  return {
    durationMs,
    ...getDisplaySize(source.video),
    fps,
    hasAudio: source.audioTracks.length > 0,
    videoBitrate: Math.round((packets.videoBytes * 8000) / durationMs),
    videoCodec:
      NAMED_CODECS.find(codec => codec === source.video.codec_name) ?? 'other',
  };
}

/**
 * An index accounts for edit lists and for a long last frame. Without one, the
 * declared duration may be absent, estimated, or include the start offset.
 */
function getIndexedEndUs(track: Track): number | undefined {
  return track.nb_frames && track.duration
    ? (Number(track.start_time ?? 0) + Number(track.duration)) * 1e6
    : undefined;
}

function getReadableEndUs(video: Track, packets: PacketSummary): number {
  // With B-frames, ffprobe gives even a long last frame the nominal duration.
  const hasEveryFrame = packets.frameCount === Number(video.nb_frames);
  const videoEndUs = hasEveryFrame ? getIndexedEndUs(video) : undefined;
  return Math.round(Math.max(videoEndUs ?? 0, ...packets.endsUs.values()));
}
