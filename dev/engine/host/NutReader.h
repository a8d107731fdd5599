#pragma once

#include <cstdint>
#include <vector>

#include "Stream.h"

namespace lullcut::host {

struct NutFrame {
  int64_t timestampUs = 0;
  std::vector<uint8_t> bytes;
};

/// Demuxes the single-stream NUT output of an ffmpeg decoder. NUT is the container in which ffmpeg
/// pipes raw audio and video with exact timestamps: https://ffmpeg.org/nut.html
class NutReader {
 public:
  /// `originUs` is subtracted from every timestamp.
  NutReader(int descriptor, int64_t originUs);

  /// Overwrites `frame`, reusing its storage. Returns false at the end of the stream.
  bool readFrame(NutFrame& frame);

  /// Valid for an audio stream, after the first frame.
  int getSampleRateHz() const { return sampleRateHz_; }
  int getChannelCount() const { return channelCount_; }

 private:
  /// The defaults that a frame's first byte selects.
  struct FrameCode {
    uint64_t flags = 0;
    int64_t ptsDelta = 0;
    uint64_t sizeMultiplier = 1;
    uint64_t sizeLsb = 0;
    uint64_t prefixIndex = 0;
  };

  uint64_t readUnsigned();
  int64_t readSigned();
  std::vector<uint8_t> readByteString();
  void readHeaderPacket();
  void readMainHeader();
  void readFrameCodes();
  void readStreamHeader();
  void readFrameBody(FrameCode code, NutFrame& frame);

  InputStream input_;
  int64_t originUs_;
  /// Bytes of the current header packet that have been parsed.
  uint64_t parsedByteCount_ = 0;
  std::vector<FrameCode> frameCodes_;
  /// Common leading bytes, which the muxer omits from small frames.
  std::vector<std::vector<uint8_t>> elidedPrefixes_{{}};
  double tickUs_ = 0;
  uint64_t ptsLsbBitCount_ = 0;
  int64_t previousPts_ = 0;
  int sampleRateHz_ = 0;
  int channelCount_ = 0;
};

}  // namespace lullcut::host
