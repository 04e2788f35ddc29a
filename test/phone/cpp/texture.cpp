#include <EGL/egl.h>
#include <GLES2/gl2.h>
#include <GLES2/gl2ext.h>

#include <stdexcept>
#include <string>
#include <thread>

#include "TextureReader.hpp"
#include "Untrim.hpp"
#include "check.hpp"

using namespace dapple;

// A 64×40 picture in a 128×48 buffer, whose rows run downwards.
TextureReader::Transform transformOf(float left, float trim, bool turned) {
  TextureReader::Transform matrix{};
  matrix[turned ? 4 : 0] = (64 - 2 * trim) / 128;
  matrix[12] = (left + trim) / 128;
  matrix[turned ? 1 : 5] = -(40 - 2 * trim) / 48;
  matrix[13] = (40 - trim) / 48;
  return matrix;
}

void restoreEdges() {
  for (const bool turned : {false, true}) {
    for (const float trim : {0.0f, 0.5f, 1.0f}) {
      auto matrix = transformOf(0, trim, turned);
      untrim(matrix.data(), turned ? Extent{40, 64} : Extent{64, 40});
      for (int at = 0; at < 16; at++) CHECK(std::abs(matrix[at] - transformOf(0, 0, turned)[at]) < 1e-6f);
    }
  }
  auto cropped = transformOf(16, 1, false);
  untrim(cropped.data(), {64, 40});
  CHECK(cropped[0] == 62.0f / 128 && cropped[12] == 17.0f / 128);
}

/** Backs the reader's texture with an image, as a SurfaceTexture does. Each pixel's colour is its own place. */
void supply(const TextureReader& reader, Extent size) {
  std::vector<uint32_t> pixels;
  for (int y = 0; y < size.height; y++) {
    for (int x = 0; x < size.width; x++) pixels.push_back(y << 12 | x);
  }
  GLuint stored = 0;
  glActiveTexture(GL_TEXTURE1);
  glGenTextures(1, &stored);
  glBindTexture(GL_TEXTURE_2D, stored);
  glTexParameteri(GL_TEXTURE_2D, GL_TEXTURE_MIN_FILTER, GL_NEAREST);
  glTexImage2D(GL_TEXTURE_2D, 0, GL_RGBA, size.width, size.height, 0, GL_RGBA, GL_UNSIGNED_BYTE, pixels.data());
  const auto buffer = reinterpret_cast<EGLClientBuffer>(uintptr_t{stored});
  const EGLImage image = eglCreateImage(eglGetCurrentDisplay(), eglGetCurrentContext(), EGL_GL_TEXTURE_2D, buffer, nullptr);
  CHECK(image != EGL_NO_IMAGE);
  glActiveTexture(GL_TEXTURE0);
  glBindTexture(GL_TEXTURE_EXTERNAL_OES, reader.texture());
  const auto back = reinterpret_cast<PFNGLEGLIMAGETARGETTEXTURE2DOESPROC>(eglGetProcAddress("glEGLImageTargetTexture2DOES"));
  back(GL_TEXTURE_EXTERNAL_OES, image);
}

void checkPlaces(const Frame& frame) {
  const auto* pixel = reinterpret_cast<const uint32_t*>(frame.rgba.data());
  for (int y = 0; y < frame.size.height; y++) {
    for (int x = 0; x < frame.size.width; x++) CHECK(*pixel++ == (0xFF000000 | y << 12 | x));
  }
}

void readFrames() {
  TextureReader reader;
  supply(reader, {128, 48});
  for (const float trim : {0.0f, 0.5f, 1.0f}) checkPlaces(reader.read(transformOf(0, trim, false), {64, 40}));
  supply(reader, {1920, 1080});
  checkPlaces(reader.read(TextureReader::kWhole, {1920, 1080}));
  CHECK(throws<std::runtime_error>([&] { reader.read(TextureReader::kWhole, {1 << 20, 1}); }));
}

void readOnTwoThreads() {
  std::thread another(readFrames);
  readFrames();
  another.join();
}

int main(int, char** argv) { std::string(argv[1]) == "read" ? readOnTwoThreads() : restoreEdges(); }
