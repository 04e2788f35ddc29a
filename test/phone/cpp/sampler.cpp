#include <cmath>
#include <stdexcept>
#include <string>

#include "Sampler.hpp"
#include "check.hpp"

using namespace dapple;

// Reads cases from standard input and writes each one's means. The buffers are exact, so the sanitizer sees any overrun.
void sample() {
  Sampler sampler;
  struct {
    int32_t width, height, padding, bottomUp, blueFirst, quarterTurns, mirrored, gridsLength, gradeLength;
  } job;
  while (std::fread(&job, sizeof job, 1, stdin) == 1) {
    const auto grids = readValues<double>(job.gridsLength);
    const auto grade = readValues<double>(job.gradeLength);
    const ptrdiff_t stride = job.width * 4 + job.padding;
    std::vector<uint8_t> stored(stride * job.height - job.padding, 0xAA);
    uint8_t* top = stored.data() + (job.bottomUp ? stride * (job.height - 1) : 0);
    const ptrdiff_t step = job.bottomUp ? -stride : stride;
    for (int y = 0; y < job.height; y++) CHECK(std::fread(top + y * step, job.width * 4, 1, stdin) == 1);
    std::vector<double> means(3 * Sampler::cellsIn(grids));
    const Pixels source{top, {job.width, job.height}, step, job.blueFirst != 0, job.quarterTurns, job.mirrored != 0};
    sampler.sample(source, grids, grade, means);
    for (const double mean : means) std::fwrite(&mean, sizeof mean, 1, stdout);
  }
}

void refuse() {
  const uint8_t pixel[4] = {};
  const Pixels source{pixel, {1, 1}, 4, false, 0};
  const std::vector<double> grid{1, 1, 0, 0, 1, 0, 0, 1};
  const std::vector<double> grade(7 + 3 * 256);
  std::vector<double> means(3, 0.5);
  const auto refuses = [&](const Pixels& pixels, const std::vector<double>& grids, const std::vector<double>& table) {
    return throws<std::invalid_argument>([&] { Sampler().sample(pixels, grids, table, means); });
  };
  CHECK(refuses({nullptr, {1, 1}, 4, false, 0}, grid, grade));
  CHECK(refuses({pixel, {1, 0}, 4, false, 0}, grid, grade));
  CHECK(refuses({pixel, {2, 1}, 4, false, 0}, grid, grade));
  CHECK(refuses(source, {1, 1, 0, 0, 1, 0, 0}, grade));
  CHECK(refuses(source, {2, 1, 0, 0, 1, 0, 0, 1}, grade));
  CHECK(refuses(source, {-1, -1, 0, 0, 1, 0, 0, 1}, grade));
  CHECK(refuses(source, {1, 1, NAN, 0, 1, 0, 0, 1}, grade));
  CHECK(refuses(source, grid, {0, 0}));
  CHECK(refuses(source, grid, std::vector<double>(grade.size(), NAN)));
  CHECK(means[0] == 0.5);
  CHECK(!refuses(source, grid, grade));
}

int main(int, char** arguments) { std::string(arguments[1]) == "sample" ? sample() : refuse(); }
