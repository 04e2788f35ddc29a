#pragma once

#include <cstdio>
#include <cstdlib>
#include <vector>

#define CHECK(...)                                                          \
  do {                                                                      \
    if (!(__VA_ARGS__)) {                                                   \
      std::fprintf(stderr, "%s:%d: %s\n", __FILE__, __LINE__, #__VA_ARGS__); \
      std::_Exit(1);                                                        \
    }                                                                       \
  } while (false)

template <typename Error, typename Work> bool throws(Work work) {
  try {
    work();
  } catch (const Error&) {
    return true;
  }
  return false;
}

/** From standard input. */
template <typename Value> std::vector<Value> readValues(size_t count) {
  std::vector<Value> values(count);
  CHECK(count == 0 || std::fread(values.data(), sizeof(Value), count, stdin) == count);
  return values;
}
