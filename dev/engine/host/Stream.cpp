#include "Stream.h"

#include <cerrno>
#include <stdexcept>
#include <system_error>

namespace lullcut::host {

namespace {

constexpr size_t kInputBufferBytes = 128 * 1024;

}  // namespace

InputStream::InputStream(int descriptor)
    : buffer_(kInputBufferBytes), file_(fdopen(descriptor, "rb")) {
  if (file_ == nullptr) {
    throw std::system_error(errno, std::generic_category(), "Cannot open the input descriptor");
  }
  std::setvbuf(file_, buffer_.data(), _IOFBF, buffer_.size());
}

InputStream::~InputStream() {
  std::fclose(file_);
}

bool InputStream::isAtEnd() {
  const int byte = std::getc(file_);
  if (std::ferror(file_)) {
    throw std::system_error(errno, std::generic_category(), "Cannot read the input stream");
  }
  return std::ungetc(byte, file_) == EOF;
}

uint8_t InputStream::readByte() {
  uint8_t byte;
  readBytes(&byte, 1);
  return byte;
}

void InputStream::readBytes(uint8_t* output, size_t byteCount) {
  if (std::fread(output, 1, byteCount, file_) != byteCount) {
    throw std::runtime_error("The input stream ends inside a packet");
  }
}

void InputStream::skipBytes(size_t byteCount) {
  for (size_t index = 0; index < byteCount; ++index) {
    readByte();
  }
}

void writeOutput(const void* bytes, size_t byteCount) {
  if (std::fwrite(bytes, 1, byteCount, stdout) != byteCount || std::fflush(stdout) != 0) {
    throw std::system_error(errno, std::generic_category(), "Cannot write to standard output");
  }
}

}  // namespace lullcut::host
