# Usage: cmake -DBUILD_DIRECTORY=<directory> -P build.cmake
cmake_minimum_required(VERSION 3.19)

# The OS releases the lock when the process exits, so a killed build leaves no stale lock.
file(LOCK "${BUILD_DIRECTORY}" DIRECTORY GUARD PROCESS)

# CMakeCache.txt also exists after a failed configuration; cmake_install.cmake does not.
if(NOT EXISTS "${BUILD_DIRECTORY}/cmake_install.cmake")
  execute_process(
    COMMAND "${CMAKE_COMMAND}" -S "${CMAKE_CURRENT_LIST_DIR}" -B "${BUILD_DIRECTORY}"
            -DCMAKE_BUILD_TYPE=Release
    COMMAND_ERROR_IS_FATAL ANY)
endif()

cmake_host_system_information(RESULT core_count QUERY NUMBER_OF_LOGICAL_CORES)
execute_process(
  COMMAND "${CMAKE_COMMAND}" --build "${BUILD_DIRECTORY}" --parallel ${core_count}
  COMMAND_ERROR_IS_FATAL ANY)
