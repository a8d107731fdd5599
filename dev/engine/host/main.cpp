// Exposes the C++ core to FfmpegSilenceEngine. The argument names a command, and standard input
// holds its parameters as whitespace-separated numbers, because a segment list can exceed the
// limit on argument length. Results go to standard output.

#include <cstdlib>
#include <exception>
#include <iostream>
#include <iterator>
#include <stdexcept>
#include <string>
#include <vector>

#include "Commands.h"
#include "lullcut/SourceTiming.h"

namespace lullcut::host {

namespace {

template <typename Number>
Number readParameter() {
  Number value;
  if (!(std::cin >> value)) {
    throw std::invalid_argument("A parameter is missing or is not a number of the expected type");
  }
  return value;
}

TimeTable readTimeTable() {
  std::vector<Segment> segments(readParameter<size_t>());
  for (Segment& segment : segments) {
    segment = {readParameter<int64_t>(), readParameter<int64_t>(), readParameter<bool>()};
  }
  return TimeTable(segments);
}

void runInspectTiming() {
  const auto declaredDurationMs = readParameter<int64_t>();
  const auto mediaEndUs = readParameter<int64_t>();
  const std::vector<int64_t> timestampsUs{std::istream_iterator<int64_t>(std::cin), {}};
  std::cout.precision(17);
  std::cout << std::boolalpha << R"({"fps":)" << estimateNominalFps(timestampsUs)
            << R"(,"isTruncated":)" << isSourceTruncated(declaredDurationMs, mediaEndUs) << "}";
}

void runPartitionRanges() {
  const auto durationMs = readParameter<int64_t>();
  const auto workerCount = readParameter<int>();
  const char* separator = "[";
  for (const LoudnessRange& range : partitionLoudnessRanges(durationMs, workerCount)) {
    std::cout << separator << R"({"startMs":)" << range.startMs << R"(,"endMs":)" << range.endMs
              << R"(,"decodeStartMs":)" << range.getDecodeStartMs() << R"(,"decodeEndMs":)"
              << range.getDecodeEndMs() << R"(,"windowCount":)" << range.getWindowCount() << "}";
    separator = ",";
  }
  std::cout << "]";
}

void runMeasureLoudness() {
  const auto trackCount = readParameter<int>();
  const auto originUs = readParameter<int64_t>();
  const LoudnessRange range{readParameter<int64_t>(), readParameter<int64_t>()};
  measureLoudness(trackCount, originUs, range);
}

void runSpliceAudio() {
  const auto trackCount = readParameter<int>();
  const auto originUs = readParameter<int64_t>();
  const auto fadeMs = readParameter<int>();
  spliceAudio(trackCount, originUs, readTimeTable(), fadeMs);
}

void runRetimeVideo() {
  const auto originUs = readParameter<int64_t>();
  const auto fps = readParameter<double>();
  const auto width = readParameter<int>();
  const auto height = readParameter<int>();
  retimeVideo(originUs, readTimeTable(), fps, width, height);
}

void runCommand(const std::string& command) {
  if (command == "inspect-timing") {
    runInspectTiming();
  } else if (command == "partition-ranges") {
    runPartitionRanges();
  } else if (command == "measure-loudness") {
    runMeasureLoudness();
  } else if (command == "splice-audio") {
    runSpliceAudio();
  } else if (command == "retime-video") {
    runRetimeVideo();
  } else {
    throw std::invalid_argument("Unknown command \"" + command + "\"");
  }
}

}  // namespace

}  // namespace lullcut::host

int main(int argumentCount, char** arguments) {
  try {
    lullcut::host::runCommand(argumentCount == 2 ? arguments[1] : "");
    return EXIT_SUCCESS;
  } catch (const std::invalid_argument& error) {
    std::cerr << "INVALID_ARGUMENT: " << error.what() << "\n";
  } catch (const std::exception& error) {
    std::cerr << error.what() << "\n";
  }
  return EXIT_FAILURE;
}
