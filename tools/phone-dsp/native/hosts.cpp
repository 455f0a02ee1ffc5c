// The library's C++ objects and functions, as JavaScript sees them. A host
// object answers for any property name, so each is wrapped in a Proxy.
#include "NodeRuntime.h"

namespace {
constexpr size_t kMaxArguments = 8;
}

struct NodeRuntime::Host {
  std::shared_ptr<HostObject> object;
  // Native memory that the garbage collector has been told about.
  int64_t pressureBytes = 0;

  void setPressure(napi_env env, int64_t bytes) {
    int64_t total;
    napi_adjust_external_memory(env, bytes - pressureBytes, &total);
    pressureBytes = bytes;
  }
};

NodeRuntime::NodeRuntime(napi_env env) : env_(env) {
  napi_value handler = ask(napi_run_script, toNodeText("({ has: () => true })"));
  napi_value trap = ask(napi_create_function, "accessHost", NAPI_AUTO_LENGTH, accessHost, this);
  check(napi_set_named_property(env, handler, "get", trap));
  check(napi_set_named_property(env, handler, "set", trap));
  proxyHandler_ = ask<napi_ref>(napi_create_reference, handler, 1);
}

napi_value NodeRuntime::rethrowInNode(const std::function<napi_value()> &body) {
  try {
    return body();
  } catch (JSError &error) {
    napi_throw(env_, toNode(error.value()));
  } catch (std::exception &error) {
    napi_throw_error(env_, nullptr, error.what());
  }
  return nullptr;
}

// Both traps: get(target, key, receiver) and set(target, key, value, receiver).
napi_value NodeRuntime::accessHost(napi_env env, napi_callback_info call) {
  size_t count = 4;
  napi_value args[4];
  void *data;
  napi_get_cb_info(env, call, &count, args, nullptr, &data);
  auto &runtime = *static_cast<NodeRuntime *>(data);

  return runtime.rethrowInNode([&]() -> napi_value {
    if (runtime.typeOf(args[1]) != napi_string) return nullptr;
    auto key = PropNameID::forUtf8(runtime, runtime.fromNodeText(args[1]));
    auto &host = *runtime.hostOf(args[0])->object;
    if (count == 3) return runtime.toNode(host.get(runtime, key));
    host.set(runtime, key, runtime.fromNode(args[2]));
    return runtime.toNode(true);
  });
}

NodeRuntime::Host *NodeRuntime::hostOf(napi_value object) const {
  void *host = nullptr;
  return napi_unwrap(env_, object, &host) == napi_ok ? static_cast<Host *>(host) : nullptr;
}

Object NodeRuntime::createObject(std::shared_ptr<HostObject> object) {
  auto *host = new Host{std::move(object)};
  napi_finalize release = [](napi_env env, void *data, void *) {
    auto *host = static_cast<Host *>(data);
    host->setPressure(env, 0);
    delete host;
  };
  napi_value args[] = {ask(napi_create_object), ask(napi_get_reference_value, proxyHandler_)};
  napi_value constructor = ask(napi_get_named_property, ask(napi_get_global), "Proxy");
  napi_value proxy = ask(napi_new_instance, constructor, 2, args);
  // The traps are given the target, and the library the proxy; the target owns the host.
  check(napi_wrap(env_, args[0], host, release, nullptr, nullptr));
  check(napi_wrap(env_, proxy, host, nullptr, nullptr, nullptr));
  return wrap(proxy);
}

bool NodeRuntime::isHostObject(const Object &object) const {
  return hostOf(unwrap(object)) != nullptr;
}

std::shared_ptr<HostObject> NodeRuntime::getHostObject(const Object &object) {
  return hostOf(unwrap(object))->object;
}

void NodeRuntime::setExternalMemoryPressure(const Object &object, size_t bytes) {
  if (Host *host = hostOf(unwrap(object))) host->setPressure(env_, bytes);
}

Function NodeRuntime::createFunctionFromHostFunction(const PropNameID &name, unsigned, HostFunctionType body) {
  struct Bound {
    NodeRuntime &runtime;
    HostFunctionType body;
  };
  napi_callback invoke = [](napi_env env, napi_callback_info call) {
    size_t count = kMaxArguments;
    napi_value given[kMaxArguments], self;
    void *data;
    napi_get_cb_info(env, call, &count, given, &self, &data);
    auto &bound = *static_cast<Bound *>(data);
    auto &runtime = bound.runtime;

    return runtime.rethrowInNode([&] {
      // The library reads optional arguments without counting, so the rest are undefined.
      Value args[kMaxArguments];
      count = std::min(count, kMaxArguments);
      for (size_t index = 0; index < count; index++) args[index] = runtime.fromNode(given[index]);
      return runtime.toNode(bound.body(runtime, runtime.fromNode(self), args, count));
    });
  };
  napi_finalize release = [](napi_env, void *bound, void *) { delete static_cast<Bound *>(bound); };

  auto *bound = new Bound{*this, std::move(body)};
  napi_value function = ask(napi_create_function, textOf(name).data(), textOf(name).size(), invoke, bound);
  check(napi_add_finalizer(env_, function, bound, release, nullptr, nullptr));
  return wrap<Function>(function);
}
