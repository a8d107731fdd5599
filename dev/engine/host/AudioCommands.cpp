#include <deque>
#include <utility>
#include <vector>

#include "Commands.h"
#include "NutReader.h"
#include "Stream.h"
#include "lullcut/AudioSplicer.h"
#include "lullcut/LoudnessMeter.h"

namespace lullcut::host {

namespace {

constexpr size_t kBatchWindowCount = 1000;
constexpr size_t kBatchFrameCount = 8192;

class AudioTracks {
 public:
  AudioTracks(int trackCount, int64_t originUs) {
    for (int trackIndex = 0; trackIndex < trackCount; ++trackIndex) {
      readers_.emplace_back(kFirstTrackDescriptor + trackIndex, originUs);
    }
  }

  /// Gives `sink` one buffer. Returns false if it requires none.
  bool feedSink(PcmSink& sink) {
    const auto trackIndex = sink.getRequiredTrackIndex();
    if (!trackIndex) {
      return false;
    }
    NutReader& reader = readers_[*trackIndex];
    if (reader.readFrame(frame_)) {
      const size_t frameCount = frame_.bytes.size() / sizeof(int16_t) / reader.getChannelCount();
      sink.pushPcm(*trackIndex,
                   {frame_.bytes.data(), frameCount, SampleFormat::kInt16, reader.getSampleRateHz(),
                    reader.getChannelCount(), frame_.timestampUs});
    } else {
      sink.endTrack(*trackIndex);
    }
    return true;
  }

  /// Closing an input early would make its decoder fail with a broken pipe.
  void discardRemainingInput() {
    for (NutReader& reader : readers_) {
      while (reader.readFrame(frame_)) {
      }
    }
  }

 private:
  std::deque<NutReader> readers_;
  NutFrame frame_;
};

}  // namespace

void measureLoudness(int trackCount, int64_t originUs, LoudnessRange range) {
  LoudnessMeter meter(trackCount, range);
  AudioTracks tracks(trackCount, originUs);
  size_t writtenCount = 0;
  while (tracks.feedSink(meter)) {
    const std::vector<float>& levelsDb = meter.getLevelsDb();
    const size_t pendingCount = levelsDb.size() - writtenCount;
    if (pendingCount >= kBatchWindowCount || levelsDb.size() == range.getWindowCount()) {
      writeOutput(levelsDb.data() + writtenCount, pendingCount * sizeof(float));
      writtenCount = levelsDb.size();
    }
  }
  tracks.discardRemainingInput();
}

void spliceAudio(int trackCount, int64_t originUs, TimeTable timeTable, int fadeMs) {
  AudioSplicer splicer(trackCount, std::move(timeTable), fadeMs);
  AudioTracks tracks(trackCount, originUs);
  std::vector<float> samples(kBatchFrameCount * kExportChannelCount);
  while (!splicer.isFinished()) {
    if (!tracks.feedSink(splicer)) {
      const size_t frameCount = splicer.readFrames(samples.data(), kBatchFrameCount);
      writeOutput(samples.data(), frameCount * kExportChannelCount * sizeof(float));
    }
  }
  tracks.discardRemainingInput();
}

}  // namespace lullcut::host
