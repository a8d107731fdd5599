cmake_minimum_required(VERSION 3.19)
project(lullcut_host LANGUAGES CXX)

add_subdirectory(../../../native/silence-engine/cpp core)

add_executable(lullcut-host main.cpp AudioCommands.cpp VideoCommands.cpp NutReader.cpp Stream.cpp)
target_link_libraries(lullcut-host PRIVATE lullcut_core)
target_compile_options(lullcut-host PRIVATE -Wall -Wextra -Wshadow)
