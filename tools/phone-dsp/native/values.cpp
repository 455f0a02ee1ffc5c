// Values on their way between JSI and Node. Strings stay in C++; objects are references.
#include "NodeRuntime.h"

struct NodeRuntime::Text : PointerValue {
  explicit Text(std::string value) : value(std::move(value)) {}
  void invalidate() noexcept override { delete this; }

  std::string value;
};

struct NodeRuntime::Reference : PointerValue {
  Reference(NodeRuntime &runtime, napi_ref ref) : runtime(runtime), ref(ref) {}

  // The library drops promises on its worker threads, where Node-API may not be called.
  void invalidate() noexcept override {
    if (std::this_thread::get_id() == runtime.javaScriptThread_) {
      napi_delete_reference(runtime.env_, ref);
    } else {
      std::scoped_lock lock(runtime.orphansLock_);
      runtime.orphans_.push_back(ref);
    }
    delete this;
  }

  NodeRuntime &runtime;
  napi_ref ref;
};

void NodeRuntime::releaseOrphans() {
  std::scoped_lock lock(orphansLock_);
  for (napi_ref ref : orphans_) napi_delete_reference(env_, ref);
  orphans_.clear();
}

void NodeRuntime::check(napi_status status) const {
  if (status == napi_ok) return;
  bool hasThrown = false;
  napi_is_exception_pending(env_, &hasThrown);
  if (!hasThrown) throw JSINativeException("Node-API status " + std::to_string(status));
  auto &self = const_cast<NodeRuntime &>(*this);
  throw JSError(self, self.fromNode(ask(napi_get_and_clear_last_exception)));
}

Runtime::PointerValue *NodeRuntime::refer(napi_value object) {
  return new Reference(*this, ask<napi_ref>(napi_create_reference, object, 1));
}

napi_value NodeRuntime::unwrap(const PointerValue *object) const {
  return ask(napi_get_reference_value, static_cast<const Reference *>(object)->ref);
}

const std::string &NodeRuntime::textOf(const PointerValue *text) {
  return static_cast<const Text *>(text)->value;
}

napi_value NodeRuntime::toNodeText(const std::string &text) const {
  return ask(napi_create_string_utf8, text.data(), text.size());
}

std::string NodeRuntime::fromNodeText(napi_value text) const {
  std::string result(ask<size_t>(napi_get_value_string_utf8, text, nullptr, 0), '\0');
  ask<size_t>(napi_get_value_string_utf8, text, result.data(), result.size() + 1);
  return result;
}

napi_value NodeRuntime::toNode(const Value &value) {
  if (value.isUndefined()) return ask(napi_get_undefined);
  if (value.isNull()) return ask(napi_get_null);
  if (value.isBool()) return ask(napi_get_boolean, value.getBool());
  if (value.isNumber()) return ask(napi_create_double, value.getNumber());
  if (value.isString()) return toNodeText(textOf(getPointerValue(value)));
  return unwrap(getPointerValue(value));
}

Value NodeRuntime::fromNode(napi_value value) {
  switch (typeOf(value)) {
    case napi_null:
      return Value::null();
    case napi_boolean:
      return ask<bool>(napi_get_value_bool, value);
    case napi_number:
      return ask<double>(napi_get_value_double, value);
    case napi_string:
      return make<String>(new Text(fromNodeText(value)));
    case napi_object:
    case napi_function:
      return wrap(value);
    default:
      return Value::undefined();
  }
}

Runtime::PointerValue *NodeRuntime::cloneString(const PointerValue *text) {
  return new Text(textOf(text));
}

Runtime::PointerValue *NodeRuntime::clonePropNameID(const PointerValue *name) {
  return cloneString(name);
}

Runtime::PointerValue *NodeRuntime::cloneObject(const PointerValue *object) {
  return refer(unwrap(object));
}

PropNameID NodeRuntime::createPropNameIDFromAscii(const char *text, size_t length) {
  return make<PropNameID>(new Text({text, length}));
}

PropNameID NodeRuntime::createPropNameIDFromUtf8(const uint8_t *text, size_t length) {
  return createPropNameIDFromAscii(reinterpret_cast<const char *>(text), length);
}

PropNameID NodeRuntime::createPropNameIDFromString(const String &text) {
  return make<PropNameID>(new Text(textOf(text)));
}

String NodeRuntime::createStringFromAscii(const char *text, size_t length) {
  return make<String>(new Text({text, length}));
}

String NodeRuntime::createStringFromUtf8(const uint8_t *text, size_t length) {
  return createStringFromAscii(reinterpret_cast<const char *>(text), length);
}
