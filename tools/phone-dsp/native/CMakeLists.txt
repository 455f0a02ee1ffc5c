# Builds react-native-audio-api's own C++, unchanged, into a Node addon.
# Needs -DAUDIO_API=, -DREACT_NATIVE= (the packages) and -DNODE_HEADERS=.
cmake_minimum_required(VERSION 3.16)
project(phone_dsp C CXX)

set(CMAKE_CXX_STANDARD 20)
set(CMAKE_POSITION_INDEPENDENT_CODE ON)
set(SOURCE ${AUDIO_API}/common/cpp/audioapi)
set(REACT_COMMON ${REACT_NATIVE}/ReactCommon)
set(PRELUDE -include ${CMAKE_SOURCE_DIR}/prelude.h)

add_compile_options(-O2 -w)
# The same extras are off as in the app, and so is every audio device.
add_compile_definitions(
  NDEBUG
  RN_AUDIO_API_FFMPEG_DISABLED=1
  RN_AUDIO_API_STATIC_EXTERNAL_LIBS_DISABLED=1
  RN_AUDIO_API_ENABLE_WORKLETS=0
  MA_NO_LIBOPUS=1
  MA_NO_LIBVORBIS=1
  MA_NO_DEVICE_IO)
if(CMAKE_SYSTEM_PROCESSOR MATCHES "x86_64")
  add_compile_definitions(HAVE_X86_SSE2=1)
endif()
# `driver` comes first, so that it stands in for the library's iOS driver.
include_directories(
  driver
  ${AUDIO_API}/common/cpp
  ${REACT_COMMON}
  ${REACT_COMMON}/jsi
  ${REACT_COMMON}/callinvoker
  ${NODE_HEADERS})

file(GLOB_RECURSE ENGINE ${SOURCE}/*.cpp)
list(FILTER ENGINE EXCLUDE REGEX
  "ffmpeg/|/inputs/|AudioRecorderCallback|FileWriter|MiniaudioImplementation")
add_library(engine OBJECT ${ENGINE})
target_compile_options(engine PRIVATE ${PRELUDE})
set_target_properties(engine PROPERTIES UNITY_BUILD ON UNITY_BUILD_BATCH_SIZE 14)

add_library(vendored OBJECT
  ${SOURCE}/utils/MiniaudioImplementation.cpp
  ${SOURCE}/libs/pffft/pffft.c
  ${SOURCE}/dsp/r8brain/fft/pffft_double.c
  ${REACT_COMMON}/jsi/jsi/jsi.cpp)

add_library(addon MODULE
  addon.cpp
  hosts.cpp
  objects.cpp
  values.cpp
  $<TARGET_OBJECTS:engine>
  $<TARGET_OBJECTS:vendored>)
target_compile_options(addon PRIVATE ${PRELUDE})
set_target_properties(addon PROPERTIES PREFIX "" SUFFIX ".node")
if(APPLE)
  target_link_options(addon PRIVATE -undefined dynamic_lookup)
endif()
