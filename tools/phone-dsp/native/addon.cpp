// Installs the globals that the library's TypeScript expects of its native module,
// and exports the two things that a phone does by itself: `runJobs` and `pull`.
#include <ReactCommon/CallInvoker.h>
#include <audioapi/HostObjects/AudioContextHostObject.h>
#include <audioapi/HostObjects/OfflineAudioContextHostObject.h>
#include <audioapi/HostObjects/events/AudioEventHandlerRegistryHostObject.h>
#include <audioapi/HostObjects/sources/AudioBufferHostObject.h>
#include <audioapi/HostObjects/utils/AudioDecoderHostObject.h>
#include <audioapi/core/utils/worklets/SafeIncludes.h>
#include <audioapi/events/AudioEventHandlerRegistry.h>
#include <audioapi/ios/core/IOSAudioPlayer.h>

#include "NodeRuntime.h"

namespace {

using namespace audioapi;
using facebook::react::CallFunc;

// Work that other threads leave for the JavaScript thread, such as settling a promise.
class JobQueue : public facebook::react::CallInvoker {
 public:
  void invokeAsync(CallFunc &&job) noexcept override {
    std::scoped_lock lock(lock_);
    jobs_.push_back(std::move(job));
  }
  void invokeSync(CallFunc &&) UNSUPPORTED

  std::vector<CallFunc> takeAll() {
    std::scoped_lock lock(lock_);
    return std::exchange(jobs_, {});
  }

 private:
  std::mutex lock_;
  std::vector<CallFunc> jobs_;
};

void define(Runtime &runtime, const Object &owner, const char *name, std::function<Value(const Value *)> body) {
  auto call = [body](Runtime &, const Value &, const Value *args, size_t) { return body(args); };
  owner.setProperty(
      runtime, name, Function::createFromHostFunction(runtime, PropNameID::forAscii(runtime, name), 0, call));
}

template <class Host, class... Args>
Value create(Runtime &runtime, Args... args) {
  return Object::createFromHostObject(runtime, std::make_shared<Host>(args...));
}

void installGlobals(NodeRuntime *runtime, const std::shared_ptr<JobQueue> &jobs) {
  auto events = std::make_shared<AudioEventHandlerRegistry>(runtime, jobs);
  Object global = runtime->global();

  global.setProperty(*runtime, "AudioEventEmitter", create<AudioEventHandlerRegistryHostObject>(*runtime, events));
  define(*runtime, global, "createAudioContext", [=](const Value *args) {
    return create<AudioContextHostObject>(*runtime, args[0].asNumber(), events, RuntimeRegistry{}, runtime, jobs);
  });
  define(*runtime, global, "createOfflineAudioContext", [=](const Value *args) {
    double channels = args[0].asNumber(), frames = args[1].asNumber(), rate = args[2].asNumber();
    return create<OfflineAudioContextHostObject>(
        *runtime, channels, frames, rate, events, RuntimeRegistry{}, runtime, jobs);
  });
  define(*runtime, global, "createAudioBuffer", [=](const Value *args) {
    int channels = args[0].asNumber();
    size_t frames = args[1].asNumber();
    float rate = args[2].asNumber();
    return create<AudioBufferHostObject>(*runtime, std::make_shared<AudioBuffer>(frames, channels, rate));
  });
  define(*runtime, global, "createAudioDecoder", [=](const Value *) {
    return create<AudioDecoderHostObject>(*runtime, runtime, jobs);
  });
}

// pull(left, right): fills two ArrayBuffers of whole blocks from the newest context.
Value pull(Runtime &runtime, const Value *args) {
  constexpr size_t kBlockBytes = IOSAudioPlayer::kBlockFrames * sizeof(float);
  ArrayBuffer channels[] = {
      args[0].asObject(runtime).getArrayBuffer(runtime), args[1].asObject(runtime).getArrayBuffer(runtime)};
  IOSAudioPlayer *driver = IOSAudioPlayer::newest;
  if (!driver || !driver->isRunning()) throw JSINativeException("No audio context is running");

  size_t bytes = std::min(channels[0].size(runtime), channels[1].size(runtime));
  for (size_t at = 0; at + kBlockBytes <= bytes; at += kBlockBytes) {
    DSPAudioBuffer &block = driver->pullBlock();
    for (int channel = 0; channel < 2; channel++) {
      std::memcpy(channels[channel].data(runtime) + at, block.getChannel(channel)->begin(), kBlockBytes);
    }
  }
  return Value::undefined();
}

}  // namespace

NAPI_MODULE_INIT() {
  // Lives as long as the process: the library's threads may use it to the very end.
  auto *runtime = new NodeRuntime(env);
  auto jobs = std::make_shared<JobQueue>();
  installGlobals(runtime, jobs);

  Object module = runtime->fromNode(exports).asObject(*runtime);
  define(*runtime, module, "pull", [=](const Value *args) { return pull(*runtime, args); });
  define(*runtime, module, "runJobs", [=](const Value *) {
    for (CallFunc &job : jobs->takeAll()) job(*runtime);
    runtime->releaseOrphans();
    return Value::undefined();
  });
  return exports;
}
