// JavaScript's own objects, arrays, buffers and functions, as the library reaches them.
#include "NodeRuntime.h"

Object NodeRuntime::global() { return wrap(ask(napi_get_global)); }

Object NodeRuntime::createObject() { return wrap(ask(napi_create_object)); }

Array NodeRuntime::createArray(size_t length) {
  return wrap<Array>(ask(napi_create_array_with_length, length));
}

ArrayBuffer NodeRuntime::createArrayBuffer(std::shared_ptr<MutableBuffer> buffer) {
  using Owner = std::shared_ptr<MutableBuffer>;
  napi_finalize release = [](napi_env, void *, void *owner) { delete static_cast<Owner *>(owner); };
  return wrap<ArrayBuffer>(
      ask(napi_create_external_arraybuffer, buffer->data(), buffer->size(), release, new Owner(buffer)));
}

Value NodeRuntime::get(const Object &object, const std::string &key) {
  return fromNode(ask(napi_get_property, unwrap(object), toNodeText(key)));
}

bool NodeRuntime::has(const Object &object, const std::string &key) {
  return ask<bool>(napi_has_property, unwrap(object), toNodeText(key));
}

void NodeRuntime::set(const Object &object, const std::string &key, const Value &value) {
  check(napi_set_property(env_, unwrap(object), toNodeText(key), toNode(value)));
}

Array NodeRuntime::getPropertyNames(const Object &object) {
  return wrap<Array>(ask(napi_get_property_names, unwrap(object)));
}

bool NodeRuntime::isArray(const Object &object) const {
  return ask<bool>(napi_is_array, unwrap(object));
}

bool NodeRuntime::isArrayBuffer(const Object &object) const {
  return ask<bool>(napi_is_arraybuffer, unwrap(object));
}

bool NodeRuntime::isFunction(const Object &object) const {
  return typeOf(unwrap(object)) == napi_function;
}

size_t NodeRuntime::size(const Array &array) {
  return ask<uint32_t>(napi_get_array_length, unwrap(array));
}

size_t NodeRuntime::size(const ArrayBuffer &buffer) {
  return ask<size_t>(napi_get_arraybuffer_info, unwrap(buffer), nullptr);
}

uint8_t *NodeRuntime::data(const ArrayBuffer &buffer) {
  void *bytes;
  check(napi_get_arraybuffer_info(env_, unwrap(buffer), &bytes, nullptr));
  return static_cast<uint8_t *>(bytes);
}

Value NodeRuntime::getValueAtIndex(const Array &array, size_t index) {
  return fromNode(ask(napi_get_element, unwrap(array), index));
}

void NodeRuntime::setValueAtIndexImpl(const Array &array, size_t index, const Value &value) {
  check(napi_set_element(env_, unwrap(array), index, toNode(value)));
}

bool NodeRuntime::strictEquals(const Object &a, const Object &b) const {
  return ask<bool>(napi_strict_equals, unwrap(a), unwrap(b));
}

bool NodeRuntime::instanceOf(const Object &object, const Function &constructor) {
  return ask<bool>(napi_instanceof, unwrap(object), unwrap(constructor));
}

std::vector<napi_value> NodeRuntime::toNode(const Value *values, size_t count) {
  std::vector<napi_value> converted;
  for (size_t index = 0; index < count; index++) converted.push_back(toNode(values[index]));
  return converted;
}

Value NodeRuntime::call(const Function &function, const Value &self, const Value *args, size_t count) {
  return fromNode(ask(napi_call_function, toNode(self), unwrap(function), count, toNode(args, count).data()));
}

Value NodeRuntime::callAsConstructor(const Function &function, const Value *args, size_t count) {
  return fromNode(ask(napi_new_instance, unwrap(function), count, toNode(args, count).data()));
}
