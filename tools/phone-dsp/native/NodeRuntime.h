// JSI, React Native's interface to its JavaScript engine, on top of Node-API.
// It covers as much as the audio library's host objects use, and no more.
#pragma once

#include <jsi/jsi.h>
#include <node_api.h>

#include <mutex>
#include <string>
#include <thread>
#include <vector>

using namespace facebook::jsi;

#define UNSUPPORTED \
  override { throw JSINativeException(std::string("Not in the Node runtime: ") + __func__); }

class NodeRuntime : public Runtime {
 public:
  explicit NodeRuntime(napi_env env);

  // values.cpp: converting between the two worlds.
  napi_value toNode(const Value &value);
  Value fromNode(napi_value value);
  // Deletes the references that other threads let go of. On the JavaScript thread only.
  void releaseOrphans();
  PointerValue *cloneString(const PointerValue *text) override;
  PointerValue *clonePropNameID(const PointerValue *name) override;
  PointerValue *cloneObject(const PointerValue *object) override;
  PropNameID createPropNameIDFromAscii(const char *text, size_t length) override;
  PropNameID createPropNameIDFromUtf8(const uint8_t *text, size_t length) override;
  PropNameID createPropNameIDFromString(const String &text) override;
  String createStringFromAscii(const char *text, size_t length) override;
  String createStringFromUtf8(const uint8_t *text, size_t length) override;
  std::string utf8(const PropNameID &name) override { return textOf(name); }
  std::string utf8(const String &text) override { return textOf(text); }
  bool compare(const PropNameID &a, const PropNameID &b) override { return textOf(a) == textOf(b); }
  bool strictEquals(const String &a, const String &b) const override { return textOf(a) == textOf(b); }

  // objects.cpp: plain objects, arrays, buffers and calls.
  Object global() override;
  Object createObject() override;
  Array createArray(size_t length) override;
  ArrayBuffer createArrayBuffer(std::shared_ptr<MutableBuffer> buffer) override;
  Value getProperty(const Object &o, const PropNameID &key) override { return get(o, textOf(key)); }
  Value getProperty(const Object &o, const String &key) override { return get(o, textOf(key)); }
  bool hasProperty(const Object &o, const PropNameID &key) override { return has(o, textOf(key)); }
  bool hasProperty(const Object &o, const String &key) override { return has(o, textOf(key)); }
  void setPropertyValue(const Object &o, const PropNameID &key, const Value &v) override { set(o, textOf(key), v); }
  void setPropertyValue(const Object &o, const String &key, const Value &v) override { set(o, textOf(key), v); }
  Array getPropertyNames(const Object &object) override;
  bool isArray(const Object &object) const override;
  bool isArrayBuffer(const Object &object) const override;
  bool isFunction(const Object &object) const override;
  size_t size(const Array &array) override;
  size_t size(const ArrayBuffer &buffer) override;
  uint8_t *data(const ArrayBuffer &buffer) override;
  Value getValueAtIndex(const Array &array, size_t index) override;
  void setValueAtIndexImpl(const Array &array, size_t index, const Value &value) override;
  bool strictEquals(const Object &a, const Object &b) const override;
  bool instanceOf(const Object &object, const Function &constructor) override;
  Value call(const Function &function, const Value &self, const Value *args, size_t count) override;
  Value callAsConstructor(const Function &function, const Value *args, size_t count) override;

  // hosts.cpp: objects and functions that are implemented in C++.
  Object createObject(std::shared_ptr<HostObject> host) override;
  bool isHostObject(const Object &object) const override;
  std::shared_ptr<HostObject> getHostObject(const Object &object) override;
  void setExternalMemoryPressure(const Object &object, size_t bytes) override;
  Function createFunctionFromHostFunction(const PropNameID &name, unsigned, HostFunctionType body) override;

  std::string description() override { return "node"; }
  bool isInspectable() override { return false; }
  bool isHostFunction(const Function &) const override { return false; }
  bool hasNativeState(const Object &) override { return false; }

  Value evaluateJavaScript(const std::shared_ptr<const Buffer> &, const std::string &) UNSUPPORTED
  std::shared_ptr<const PreparedJavaScript> prepareJavaScript(const std::shared_ptr<const Buffer> &, std::string) UNSUPPORTED
  Value evaluatePreparedJavaScript(const std::shared_ptr<const PreparedJavaScript> &) UNSUPPORTED
  void queueMicrotask(const Function &) UNSUPPORTED
  bool drainMicrotasks(int) UNSUPPORTED
  PointerValue *cloneSymbol(const PointerValue *) UNSUPPORTED
  PointerValue *cloneBigInt(const PointerValue *) UNSUPPORTED
  PropNameID createPropNameIDFromSymbol(const Symbol &) UNSUPPORTED
  std::string symbolToString(const Symbol &) UNSUPPORTED
  BigInt createBigIntFromInt64(int64_t) UNSUPPORTED
  BigInt createBigIntFromUint64(uint64_t) UNSUPPORTED
  bool bigintIsInt64(const BigInt &) UNSUPPORTED
  bool bigintIsUint64(const BigInt &) UNSUPPORTED
  uint64_t truncate(const BigInt &) UNSUPPORTED
  String bigintToString(const BigInt &, int) UNSUPPORTED
  HostFunctionType &getHostFunction(const Function &) UNSUPPORTED
  std::shared_ptr<NativeState> getNativeState(const Object &) UNSUPPORTED
  void setNativeState(const Object &, std::shared_ptr<NativeState>) UNSUPPORTED
  WeakObject createWeakObject(const Object &) UNSUPPORTED
  Value lockWeakObject(const WeakObject &) UNSUPPORTED
  bool strictEquals(const Symbol &, const Symbol &) const UNSUPPORTED
  bool strictEquals(const BigInt &, const BigInt &) const UNSUPPORTED

 private:
  struct Text;
  struct Reference;
  struct Host;

  // Calls a Node-API function whose last parameter is its result.
  template <class Result = napi_value, class Function, class... Args>
  Result ask(Function function, Args... args) const {
    Result result;
    check(function(env_, args..., &result));
    return result;
  }

  template <class Kind = Object>
  Kind wrap(napi_value object) {
    return make<Kind>(refer(object));
  }

  void check(napi_status status) const;
  PointerValue *refer(napi_value object);
  napi_value unwrap(const PointerValue *object) const;
  napi_value unwrap(const Object &object) const { return unwrap(getPointerValue(object)); }
  static const std::string &textOf(const PointerValue *text);
  static const std::string &textOf(const Pointer &text) { return textOf(getPointerValue(text)); }
  napi_value toNodeText(const std::string &text) const;
  std::string fromNodeText(napi_value text) const;
  napi_valuetype typeOf(napi_value value) const { return ask<napi_valuetype>(napi_typeof, value); }

  Value get(const Object &object, const std::string &key);
  bool has(const Object &object, const std::string &key);
  void set(const Object &object, const std::string &key, const Value &value);
  std::vector<napi_value> toNode(const Value *values, size_t count);

  Host *hostOf(napi_value object) const;
  napi_value rethrowInNode(const std::function<napi_value()> &body);
  static napi_value accessHost(napi_env env, napi_callback_info call);

  napi_env env_;
  napi_ref proxyHandler_;
  const std::thread::id javaScriptThread_ = std::this_thread::get_id();
  std::mutex orphansLock_;
  std::vector<napi_ref> orphans_;
};
