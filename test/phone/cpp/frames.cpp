#include <algorithm>
#include <cstring>
#include <stdexcept>
#include <string>
#include <thread>

#include "FrameSink.h"
#include "FrameStore.hpp"
#include "Untrim.hpp"
#include "check.hpp"

using namespace dapple;

// Reads cases from standard input and writes each result. The buffers are exact, so the sanitizer sees any overrun.
void scale() {
  struct {
    int32_t width, height, padding, bottomUp, blueFirst, quarterTurns, toWidth, toHeight;
  } job;
  while (std::fread(&job, sizeof job, 1, stdin) == 1) {
    const ptrdiff_t stride = job.width * 4 + job.padding;
    std::vector<uint8_t> stored(stride * job.height - job.padding, 0xAA);
    uint8_t* top = stored.data() + (job.bottomUp ? stride * (job.height - 1) : 0);
    const ptrdiff_t step = job.bottomUp ? -stride : stride;
    for (int y = 0; y < job.height; y++) CHECK(std::fread(top + y * step, job.width * 4, 1, stdin) == 1);
    const Extent size{job.toWidth, job.toHeight};
    std::vector<uint8_t> scaled(size.bytes());
    downscale({top, {job.width, job.height}, step, job.blueFirst != 0, job.quarterTurns}, size, scaled.data());
    std::fwrite(scaled.data(), 1, scaled.size(), stdout);
  }
}

void handOver() {
  constexpr uint32_t kFrames = 3000;
  const auto store = FrameStore::create({8, 8}, {16, 16});
  const auto follow = [](ScaledFrames& frames) {
    std::vector<uint8_t> rgba(frames.size.bytes());
    for (uint32_t known = 0; known < kFrames; std::this_thread::yield()) {
      const uint32_t serial = frames.read(rgba, known);
      CHECK(serial >= known);
      known = serial;
      for (size_t at = 0; at < rgba.size(); at += 4) CHECK(rgba[at] == serial % 256);
    }
  };
  std::thread engine([&] { follow(store->analysis); });
  std::thread preview([&] { follow(store->preview); });
  for (uint32_t serial = 1; serial <= kFrames; serial++) {
    const std::vector<uint8_t> grey(16 * 16 * 4, serial % 256);
    dappleSubmitBgra(store->sink, grey.data(), 16, 16, 64, 0);
  }
  engine.join();
  preview.join();
  CHECK(store->count() == kFrames);
}

void refuse() {
  const uint8_t blue[] = {255, 0, 0, 0};
  auto store = FrameStore::create({1, 1}, {1, 1});
  const int sink = store->sink;
  dappleSubmitBgra(sink, nullptr, 1, 1, 4, 0);
  dappleSubmitBgra(sink, blue, 0, 1, 4, 0);
  CHECK(store->count() == 0);

  std::vector<uint8_t> rgba(4, 7);
  dappleSubmitBgra(sink, blue, 1, 1, 4, 0);
  CHECK(store->analysis.read(rgba, 1) == 1 && rgba[0] == 7);
  CHECK(store->analysis.read(rgba, 0) == 1 && rgba == std::vector<uint8_t>{0, 0, 255, 255});
  CHECK(throws<std::length_error>([&] { store->analysis.read({rgba.data(), 3}, 0); }));
  CHECK(throws<std::invalid_argument>([] { FrameStore::create({0, 1}, {1, 1}); }));

  store.reset();
  dappleSubmitBgra(sink, blue, 1, 1, 4, 0);
  CHECK(!FrameStore::find(sink));
}

void halve() {
  const auto store = FrameStore::create({256, 144}, {768, 432});
  CHECK(store->halvings({1280, 720}) == 0);
  CHECK(store->halvings({1920, 1080}) == 1);
  CHECK(store->halvings({3840, 2160}) == 2);
  CHECK(FrameStore::create({64, 40}, {64, 40})->halvings({64, 40}) == 0);
}

void flatten() {
  std::vector<uint8_t> paddedRows{200, 100, 255, 128, 7, 9, 9, 9, 0, 7, 1, 2, 3, 255};
  for (int time = 0; time < 2; time++) {
    dappleLayOverBlack(paddedRows.data(), 1, 3, 5);
    CHECK(paddedRows == std::vector<uint8_t>{100, 50, 128, 255, 7, 0, 0, 0, 255, 7, 1, 2, 3, 255});
  }
}

// A 64×40 picture in a 128×48 buffer, whose rows run downwards.
std::vector<float> transformOf(float left, float trim, bool turned) {
  std::vector<float> matrix(16);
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

int main(int, char** argv) {
  const std::string name = argv[1];
  if (name == "scale") scale();
  else if (name == "handOver") handOver();
  else if (name == "refuse") refuse();
  else if (name == "halve") halve();
  else if (name == "flatten") flatten();
  else if (name == "restoreEdges") restoreEdges();
  else return 2;
}
