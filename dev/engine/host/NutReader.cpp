#include "NutReader.h"

#include <algorithm>
#include <cmath>
#include <stdexcept>

namespace lullcut::host {

namespace {

constexpr size_t kFileIdBytes = sizeof("nut/multimedia container");
constexpr size_t kChecksumBytes = 4;
constexpr uint64_t kMaxSmallPacketBytes = 4096;
constexpr size_t kFrameCodeCount = 256;
constexpr uint64_t kAudioStreamClass = 1;

// A start code has 8 bytes: 'N', the packet type, and 6 constant bytes.
constexpr uint8_t kStartCodeMarker = 'N';
constexpr size_t kStartCodeSuffixBytes = 6;
constexpr uint8_t kMainHeaderType = 'M';
constexpr uint8_t kStreamHeaderType = 'S';
constexpr uint8_t kSyncpointType = 'K';

constexpr uint64_t kFlagCodedPts = 8;
constexpr uint64_t kFlagStreamId = 16;
constexpr uint64_t kFlagSizeMsb = 32;
constexpr uint64_t kFlagChecksum = 64;
constexpr uint64_t kFlagPrefixIndex = 1024;
constexpr uint64_t kFlagCodedFlags = 4096;

}  // namespace

NutReader::NutReader(int descriptor, int64_t originUs) : input_(descriptor), originUs_(originUs) {
  if (!input_.isAtEnd()) {
    input_.skipBytes(kFileIdBytes);
  }
}

bool NutReader::readFrame(NutFrame& frame) {
  while (!input_.isAtEnd()) {
    const uint8_t firstByte = input_.readByte();
    if (firstByte != kStartCodeMarker) {
      readFrameBody(frameCodes_.at(firstByte), frame);
      return true;
    }
    readHeaderPacket();
  }
  return false;
}

uint64_t NutReader::readUnsigned() {
  uint64_t value = 0;
  uint8_t byte;
  do {
    byte = input_.readByte();
    ++parsedByteCount_;
    value = (value << 7) | (byte & 0x7f);
  } while (byte & 0x80);
  return value;
}

int64_t NutReader::readSigned() {
  const uint64_t value = readUnsigned() + 1;
  const auto magnitude = static_cast<int64_t>(value >> 1);
  return (value & 1) ? -magnitude : magnitude;
}

std::vector<uint8_t> NutReader::readByteString() {
  std::vector<uint8_t> bytes(readUnsigned());
  input_.readBytes(bytes.data(), bytes.size());
  parsedByteCount_ += bytes.size();
  return bytes;
}

void NutReader::readHeaderPacket() {
  const uint8_t type = input_.readByte();
  input_.skipBytes(kStartCodeSuffixBytes);
  const uint64_t packetBytes = readUnsigned();
  if (packetBytes > kMaxSmallPacketBytes) {
    input_.skipBytes(kChecksumBytes);
  }

  parsedByteCount_ = 0;
  if (type == kMainHeaderType) {
    readMainHeader();
  } else if (type == kStreamHeaderType) {
    readStreamHeader();
  } else if (type == kSyncpointType) {
    previousPts_ = static_cast<int64_t>(readUnsigned());
  }
  input_.skipBytes(packetBytes - parsedByteCount_);
}

void NutReader::readMainHeader() {
  const uint64_t version = readUnsigned();
  const uint64_t streamCount = readUnsigned();
  readUnsigned();  // max_distance
  const uint64_t timeBaseCount = readUnsigned();
  if (version != 3 || streamCount != 1 || timeBaseCount != 1) {
    throw std::runtime_error("Expected NUT version 3 with one stream and one time base");
  }
  const uint64_t timeBaseNumerator = readUnsigned();
  tickUs_ = 1e6 * timeBaseNumerator / readUnsigned();

  readFrameCodes();
  elidedPrefixes_.resize(readUnsigned() + 1);
  std::generate(elidedPrefixes_.begin() + 1, elidedPrefixes_.end(),
                [this] { return readByteString(); });
}

void NutReader::readFrameCodes() {
  frameCodes_.clear();
  // The table is run-length coded, and a run inherits omitted fields from the previous run.
  FrameCode code;
  while (frameCodes_.size() < kFrameCodeCount) {
    code.flags = readUnsigned();
    const uint64_t fieldCount = readUnsigned();
    code.ptsDelta = fieldCount > 0 ? readSigned() : code.ptsDelta;
    code.sizeMultiplier = fieldCount > 1 ? readUnsigned() : code.sizeMultiplier;
    if (fieldCount > 2) {
      readUnsigned();  // stream_id
    }
    code.sizeLsb = fieldCount > 3 ? readUnsigned() : 0;
    if (fieldCount > 4) {
      readUnsigned();  // reserved_count
    }
    const uint64_t runLength = fieldCount > 5 ? readUnsigned() : code.sizeMultiplier - code.sizeLsb;
    if (fieldCount > 6) {
      readSigned();  // match_time_delta
    }
    code.prefixIndex = fieldCount > 7 ? readUnsigned() : code.prefixIndex;

    for (uint64_t index = 0; index < runLength; ++index, ++code.sizeLsb) {
      if (frameCodes_.size() == kStartCodeMarker) {
        frameCodes_.emplace_back();
      }
      frameCodes_.push_back(code);
    }
  }
}

void NutReader::readStreamHeader() {
  readUnsigned();  // stream_id
  const uint64_t streamClass = readUnsigned();
  readByteString();  // fourcc
  readUnsigned();    // time_base_id
  ptsLsbBitCount_ = readUnsigned();
  readUnsigned();    // max_pts_distance
  readUnsigned();    // decode_delay
  readUnsigned();    // stream_flags
  readByteString();  // codec_specific_data
  if (streamClass == kAudioStreamClass) {
    sampleRateHz_ = static_cast<int>(readUnsigned());
    readUnsigned();  // samplerate_denom, which ffmpeg sets to 1
    channelCount_ = static_cast<int>(readUnsigned());
  }
}

void NutReader::readFrameBody(FrameCode code, NutFrame& frame) {
  if (code.flags & kFlagCodedFlags) {
    code.flags ^= readUnsigned();
  }
  if (code.flags & kFlagStreamId) {
    readUnsigned();
  }
  int64_t pts = previousPts_ + code.ptsDelta;
  if (code.flags & kFlagCodedPts) {
    // A small value holds only the low bits of the timestamp nearest to the previous one.
    const auto codedPts = static_cast<int64_t>(readUnsigned());
    const int64_t mask = (int64_t{1} << ptsLsbBitCount_) - 1;
    const int64_t lowestPts = previousPts_ - mask / 2;
    pts = codedPts > mask ? codedPts - (mask + 1) : ((codedPts - lowestPts) & mask) + lowestPts;
  }
  uint64_t frameBytes = code.sizeLsb;
  if (code.flags & kFlagSizeMsb) {
    frameBytes += code.sizeMultiplier * readUnsigned();
  }
  if (code.flags & kFlagPrefixIndex) {
    code.prefixIndex = readUnsigned();
  }
  if (code.flags & kFlagChecksum) {
    input_.skipBytes(kChecksumBytes);
  }

  const auto& prefix = elidedPrefixes_.at(frameBytes > kMaxSmallPacketBytes ? 0 : code.prefixIndex);
  frame.bytes.resize(frameBytes);
  std::copy(prefix.begin(), prefix.end(), frame.bytes.begin());
  input_.readBytes(frame.bytes.data() + prefix.size(), frameBytes - prefix.size());
  frame.timestampUs = std::llround(pts * tickUs_) - originUs_;
  previousPts_ = pts;
}

}  // namespace lullcut::host
