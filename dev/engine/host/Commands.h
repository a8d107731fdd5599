#pragma once

#include <cstdint>

#include "lullcut/LoudnessRange.h"
#include "lullcut/TimeTable.h"

namespace lullcut::host {

/// Decoded track N arrives as NUT on descriptor kFirstTrackDescriptor + N. Audio is Int16 and
/// video is I420. `originUs` is the NUT timestamp of the container's time zero.
inline constexpr int kFirstTrackDescriptor = 3;

/// Writes the range's levels as Float32, in batches, so that the reader can report progress.
void measureLoudness(int trackCount, int64_t originUs, LoudnessRange range);

/// Writes the export's audio as interleaved Float32.
void spliceAudio(int trackCount, int64_t originUs, TimeTable timeTable, int fadeMs);

/// Writes the export's frames as IVF, with timestamps in microseconds.
void retimeVideo(int64_t originUs, TimeTable timeTable, double fps, int width, int height);

}  // namespace lullcut::host
