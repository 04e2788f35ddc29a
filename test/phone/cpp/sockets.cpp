#include <poll.h>
#include <sys/socket.h>

#include <array>
#include <system_error>

#include "Adapters.hpp"
#include "SteadyClock.hpp"
#include "UdpSocket.hpp"
#include "check.hpp"

using namespace dapple;

std::array<uint8_t, 1500> incoming;

Received await(UdpSocket& socket) {
  pollfd waiting{socket.descriptor(), POLLIN, 0};
  CHECK(poll(&waiting, 1, 60000) == 1);
  return socket.receive(incoming).value();
}

uint16_t portOf(const UdpSocket& socket) {
  sockaddr_in local{};
  socklen_t size = sizeof local;
  getsockname(socket.descriptor(), reinterpret_cast<sockaddr*>(&local), &size);
  return ntohs(local.sin_port);
}

// Sends a universe-sized packet to each of 40 numbers, and expects it back.
void echo(uint16_t port) {
  UdpSocket socket({"127.0.0.1", 0, "", ""});
  CHECK(!socket.receive(incoming));
  std::array<uint8_t, 638> packet;
  for (uint8_t number = 1; number <= 40; number++) {
    packet.fill(number);
    CHECK(socket.send("127.0.0.1", port, packet) == SendResult::Ok);
    const Received answer = await(socket);
    CHECK(answer.length == packet.size() && answer.sender == "127.0.0.1" && incoming[637] == number);
  }
}

void fail() {
  UdpSocket alone({"127.0.0.1", 0, "", ""});
  CHECK(lastSocketFault().empty());
  try {
    UdpSocket second({"127.0.0.1", portOf(alone), "", ""});
    CHECK(false);
  } catch (const std::system_error& error) {
    CHECK(error.code() == std::errc::address_in_use);
    CHECK(lastSocketFault() == "open: Address already in use");
  }
  CHECK(throws<std::system_error>([] { UdpSocket({"lamp", 0, "", ""}); }));
  CHECK(alone.send("lamp", 5568, incoming) == SendResult::Unreachable);
  CHECK(lastSocketFault() == "send: Invalid argument");
  CHECK(!alone.join("lamp"));
  CHECK(!alone.join("127.0.0.1") && lastSocketFault().starts_with("join: "));
  CHECK(sendResultOf(EPERM) == SendResult::Blocked);
  CHECK(sendResultOf(ENOBUFS) == SendResult::Busy);
  CHECK(sendResultOf(EHOSTUNREACH) == SendResult::Unreachable);
  CHECK(sendResultOf(EPIPE) == SendResult::Dead);
}

void sleep() {
  for (const double wait : {-5.0, 0.0, 0.3, 4.0}) {
    const double deadline = nowMs() + wait;
    sleepUntil(deadline);
    CHECK(nowMs() >= deadline);
  }
}

// Runs only on the test's own closed network, which has no gateway.
void everyone() {
  for (const Adapter& adapter : listAdapters()) {
    const char* medium = adapter.medium == Medium::Wifi ? "wifi" : "ethernet";
    std::printf("%s %s %s %s\n", adapter.name.c_str(), medium, adapter.address.c_str(), adapter.broadcast.c_str());
    const Binding shared{"0.0.0.0", 5568, adapter.name, adapter.address};
    UdpSocket sender(shared), listener(shared);
    CHECK(listener.join("239.255.0.1"));
    for (const std::string& to : {std::string("239.255.0.1"), adapter.broadcast}) {
      CHECK(sender.send(to, 5568, {incoming.data(), 638}) == SendResult::Ok);
      CHECK(await(listener).sender == adapter.address);
    }
  }
}

int main(int, char** argv) {
  const std::string name = argv[1];
  if (name == "echo") echo(std::atoi(argv[2]));
  else if (name == "fail") fail();
  else if (name == "sleep") sleep();
  else if (name == "everyone") everyone();
  else return 2;
}
