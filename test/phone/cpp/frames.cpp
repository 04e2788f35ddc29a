#include <string>

#include "Downscale.hpp"
#include "FrameSink.h"
#include "SampleQueue.hpp"
#include "Screens.hpp"
#include "Source.hpp"
#include "check.hpp"

using namespace dapple;

using State = Reader::State;

const std::vector<double> kWholeStage{1, 1, 0, 0, 1, 0, 0, 1};

template <typename Condition> void until(Condition holds) {
  while (!holds()) std::this_thread::sleep_for(std::chrono::microseconds(100));
}

void print(const Frame& frame) { std::fwrite(frame.rgba.data(), 1, frame.rgba.size(), stdout); }

bool deliverGrey(int sink, int grey, double time = 0) {
  const std::vector<uint8_t> pixels(4 * 4 * 4, grey);
  return dappleDeliver(sink, pixels.data(), 4, 4, 16, true, time);
}

std::vector<double> gradeWithGain(double gain) {
  std::vector<double> table{0, 0, 1, 1, 0, 0, 0};
  for (int tone = 0; tone < 3 * 256; tone++) table.push_back(gain * (tone % 256) / 255);
  return table;
}

SampleQueue::Means answerOf(SampleQueue& queue) {
  std::optional<SampleQueue::Means> means;
  until([&] { return (means = queue.next()).has_value(); });
  return *means;
}

// These three read cases from standard input and write each result. The buffers are exact, so the sanitizer sees any overrun.
void scale() {
  struct {
    int32_t width, height, padding, blueFirst, quarterTurns, mirrored, toWidth, toHeight;
  } job;
  while (std::fread(&job, sizeof job, 1, stdin) == 1) {
    const long stride = job.width * 4 + job.padding;
    std::vector<uint8_t> stored(stride * job.height - job.padding, 0xAA);
    for (int y = 0; y < job.height; y++) CHECK(std::fread(&stored[y * stride], job.width * 4, 1, stdin) == 1);
    const auto source = Source::open({});
    const int reader = source->openReader(1);
    source->orient(job.quarterTurns, job.mirrored);
    CHECK(dappleDeliver(reader, stored.data(), job.width, job.height, stride, job.blueFirst, 0));
    Frame scaled;
    scaled.resize({job.toWidth, job.toHeight});
    downscale(*source->reader(reader)->frame(0), scaled);
    print(scaled);
    source->close();
  }
}

void convert() {
  const auto matrix = readValues<double>(9);
  const auto source = Source::open(Primaries(matrix, readValues<double>(256)));
  const int width = readValues<int32_t>(1)[0];
  const int reader = source->openReader(1);
  CHECK(dappleDeliver(reader, readValues<uint8_t>(4 * width).data(), width, 1, 4 * width, false, 0));
  print(*source->reader(reader)->frame(0));
}

void feed() {
  auto& screens = Screens::shared();
  screens.setFeed(Screens::kGenerator);
  for (Extent size; std::fread(&size, sizeof size, 1, stdin) == 1;) {
    screens.setGrade(readValues<double>(gradeWithGain(1).size()));
    screens.showGenerator({size, readValues<uint8_t>(size.bytes())});
    const auto drawn = std::make_shared<std::atomic<bool>>();
    screens.setDisplay([drawn](const Frame& frame) {
      if (!*drawn) print(frame);
      *drawn = true;
    });
    until([&] { return drawn->load(); });
    screens.setDisplay(nullptr);
  }
}

void play() {
  constexpr int kFrames = 300, kCapacity = 4;
  const auto source = Source::open({});
  const int sink = source->openReader(kCapacity);
  std::thread decoder([&] {
    for (int frame = 0; frame < kFrames; frame++) CHECK(deliverGrey(sink, frame % 256, 40 * frame));
    dappleEnd(sink, 40 * kFrames + 7);
  });
  const auto reader = source->reader(sink);
  SampleQueue queue;
  for (int frame = 0; frame < kFrames; frame++) {
    until([&] { return reader->count() > frame; });
    CHECK(reader->count() <= frame + kCapacity && reader->timeOf(frame) == 40 * frame);
    queue.aim(kWholeStage, gradeWithGain(frame % 2));
    queue.sample(reader->frame(frame));
    reader->release(frame + 1);
    CHECK(!reader->frame(frame));
  }
  decoder.join();
  CHECK(reader->state() == State::kEnded && reader->timeOf(kFrames) == 40 * kFrames + 7);
  source->close();
  for (int frame = 0; frame < kFrames; frame++) CHECK(answerOf(queue) == SampleQueue::Means(3, frame % 2 * (frame % 256) * 257));
}

void stop() {
  const std::function<void(Source&, int)> ways[] = {[](Source& source, int sink) { source.closeReader(sink); },
                                                    [](Source& source, int) { source.closeReaders(); },
                                                    [](Source& source, int) { source.close(); },
                                                    [](Source&, int) { Source::closeAll(); }};
  for (const auto& close : ways) {
    auto source = Source::open({});
    const int sink = source->openReader(2);
    std::thread decoder([&] {
      for (int frame = 0; deliverGrey(sink, 0, frame);) frame++;
    });
    until([&] { return source->arrivals() == 3; });
    close(*source, sink);
    decoder.join();
    CHECK(source->reader(sink)->state() == State::kFailed && !Source::find(sink));
    source->close();
    CHECK(!deliverGrey(source->sink, 0) && !deliverGrey(source->openReader(2), 0) && source.use_count() == 1);
  }
}

void damage() {
  const auto source = Source::open({});
  const int muddled = source->openReader(6), failing = source->openReader(6), empty = source->openReader(6);
  for (const double time : {0.0, 20.0, 20.0, 10.0, double{NAN}, 50.0}) CHECK(deliverGrey(muddled, 1, time));
  dappleEnd(muddled, 0);
  CHECK(source->reader(muddled)->count() == 3 && source->reader(muddled)->timeOf(3) == 80);

  deliverGrey(failing, 9);
  dappleFail(failing, "Cannot Decode");
  dappleEnd(failing, 40);
  CHECK(source->reader(failing)->state() == State::kFailed && source->fault() == "Cannot Decode");
  CHECK(source->reader(failing)->frame(0)->rgba[0] == 9);
  CHECK(!dappleDeliver(empty, nullptr, 1, 1, 4, true, 0) && source->reader(empty)->state() == State::kFailed);

  SampleQueue queue;
  queue.aim(kWholeStage, gradeWithGain(1));
  queue.sample(nullptr);
  queue.aim(kWholeStage, {});
  queue.sample(source->reader(failing)->frame(0));
  CHECK(answerOf(queue).empty() && answerOf(queue).empty() && !queue.next());
}

void camera() {
  const auto source = Source::open({});
  CHECK(deliverGrey(source->sink, 1) && !source->isFull());
  const auto stalled = source->reader(source->openReader(2));
  for (const int grey : {2, 3, 4}) CHECK(deliverGrey(source->sink, grey));
  CHECK(source->isFull() && stalled->count() == 2 && stalled->frame(1)->rgba[0] == 3);
  const auto next = source->reader(source->openReader(2));
  deliverGrey(source->sink, 5);
  CHECK(!source->isFull() && next->frame(0)->rgba[0] == 5 && source->arrivals() == 5);
}

void watch() {
  static std::atomic<int> onDisplay{-1};
  auto& screens = Screens::shared();
  const auto source = Source::open({});
  const int sink = source->sink;
  const auto reader = source->reader(source->openReader(4));
  const auto show = [&](int grey) {
    deliverGrey(sink, grey);
    source->show(reader->frame(reader->count() - 1));
    screens.renew(sink);
  };
  std::vector<uint8_t> preview(2 * 2 * 4);
  show(10);
  CHECK(!screens.watches(sink) && !screens.readPreview(preview));
  screens.setPreview(sink, {2, 2});
  until([&] { return screens.readPreview(preview); });
  CHECK(screens.watches(sink) && preview[0] == 10);
  show(200);
  until([&] { return screens.readPreview(preview) && preview[0] == 200; });
  screens.setPreview(Screens::kBlack, {});

  screens.setFeed(sink);
  screens.setGrade(gradeWithGain(1));
  CHECK(!screens.watches(sink));
  dappleSetDisplay([](const void* pixels, long, long) { onDisplay = *static_cast<const uint8_t*>(pixels); });
  until([] { return onDisplay == 200; });
  screens.setGrade(gradeWithGain(0.5));
  until([] { return onDisplay == 100; });
  show(60);
  until([] { return onDisplay == 30; });
  CHECK(screens.watches(sink) && !screens.readPreview(preview));
  CHECK(throws<std::invalid_argument>([&] { screens.setGrade({}); }));
  screens.setFeed(Screens::kBlack);
  until([] { return onDisplay == 0; });
}

void flatten() {
  std::vector<uint8_t> paddedRows{200, 100, 255, 128, 7, 9, 9, 9, 0, 7, 1, 2, 3, 255};
  for (int time = 0; time < 2; time++) {
    dappleLayOverBlack(paddedRows.data(), 1, 3, 5);
    CHECK(paddedRows == std::vector<uint8_t>{100, 50, 128, 255, 7, 0, 0, 0, 255, 7, 1, 2, 3, 255});
  }
}

int main(int, char** argv) {
  const std::map<std::string, void (*)()> cases{{"scale", scale},   {"convert", convert}, {"feed", feed},
                                                {"play", play},     {"stop", stop},       {"damage", damage},
                                                {"camera", camera}, {"watch", watch},     {"flatten", flatten}};
  cases.at(argv[1])();
}
