#pragma once

#include <cstddef>
#include <cstdint>
#include <cstdio>
#include <vector>

namespace lullcut::host {

/// Buffered, blocking input from an inherited file descriptor. A read past the end throws.
class InputStream {
 public:
  explicit InputStream(int descriptor);
  ~InputStream();
  InputStream(const InputStream&) = delete;
  InputStream& operator=(const InputStream&) = delete;

  bool isAtEnd();
  uint8_t readByte();
  void readBytes(uint8_t* output, size_t byteCount);
  void skipBytes(size_t byteCount);

 private:
  std::vector<char> buffer_;
  std::FILE* file_;
};

/// Writes to standard output and flushes it. Throws on failure.
void writeOutput(const void* bytes, size_t byteCount);

}  // namespace lullcut::host
