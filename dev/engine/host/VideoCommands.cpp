#include <optional>
#include <stdexcept>
#include <string>
#include <utility>

#include "Commands.h"
#include "NutReader.h"
#include "Stream.h"
#include "lullcut/FrameSelector.h"

namespace lullcut::host {

namespace {

template <typename Integer>
std::string encodeLittleEndian(Integer value) {
  std::string bytes;
  for (size_t index = 0; index < sizeof(Integer); ++index) {
    bytes.push_back(static_cast<char>(value >> (8 * index)));
  }
  return bytes;
}

// IVF is the simplest container from which ffmpeg reads raw frames with their timestamps.
void writeIvfHeader(int width, int height) {
  const std::string header = "DKIF" + encodeLittleEndian<uint16_t>(0) +  // version
                             encodeLittleEndian<uint16_t>(32) +          // header size
                             "I420" + encodeLittleEndian<uint16_t>(width) +
                             encodeLittleEndian<uint16_t>(height) +
                             encodeLittleEndian<uint32_t>(1000000) +  // time base denominator
                             encodeLittleEndian<uint32_t>(1) +        // time base numerator
                             encodeLittleEndian<uint64_t>(0);         // frame count, unknown
  writeOutput(header.data(), header.size());
}

void writeIvfFrame(const NutFrame& frame, int64_t timestampUs) {
  const std::string header =
      encodeLittleEndian<uint32_t>(frame.bytes.size()) + encodeLittleEndian<uint64_t>(timestampUs);
  writeOutput(header.data(), header.size());
  writeOutput(frame.bytes.data(), frame.bytes.size());
}

}  // namespace

void retimeVideo(int64_t originUs, TimeTable timeTable, double fps, int width, int height) {
  FrameSelector selector(std::move(timeTable), fps);
  NutReader reader(kFirstTrackDescriptor, originUs);
  NutFrame frame;
  NutFrame nextFrame;
  if (!reader.readFrame(frame)) {
    throw std::runtime_error("The decoder produced no video frame");
  }

  writeIvfHeader(width, height);
  bool hasNextFrame;
  do {
    hasNextFrame = reader.readFrame(nextFrame);
    const auto nextTimestampUs = hasNextFrame ? std::optional(nextFrame.timestampUs) : std::nullopt;
    if (const auto outputUs = selector.selectFrame(frame.timestampUs, nextTimestampUs)) {
      writeIvfFrame(frame, *outputUs);
    }
    std::swap(frame, nextFrame);
  } while (hasNextFrame);
}

}  // namespace lullcut::host
