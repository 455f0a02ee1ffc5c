/** React Native's own XMLHttpRequest and FormData, over a native side that the test answers for. */

/** Call it after `jest.resetModules()`, before axios loads. Answers with the calls as they are made. */
export function fakeNetwork() {
  const calls = [];
  const listeners = new Set();
  const emit = (name, ...args) =>
    [...listeners].forEach((entry) => entry.name === name && entry.hear(args));

  function sendRequest(method, _name, url, headers, body, ...rest) {
    const [, , timeoutMs, onCreated] = rest;
    const id = calls.length + 1;
    calls.push({
      ...{ method, url, headers, body, timeoutMs },
      isAborted: false,
      send: (bytes, total) => emit('didSendNetworkData', id, bytes, total),
      timeOut: () => emit('didCompleteNetworkResponse', id, 'Timed out', true),
      answer(status, json = {}) {
        emit('didReceiveNetworkResponse', id, status, {}, url);
        emit('didReceiveNetworkData', id, JSON.stringify(json));
        emit('didCompleteNetworkResponse', id, null, false);
      }
    });
    onCreated(id);
  }

  jest.doMock('react-native/Libraries/Network/RCTNetworking', () => ({
    default: {
      sendRequest,
      abortRequest: (id) => (calls[id - 1].isAborted = true),
      addListener(name, hear) {
        const entry = { name, hear };
        listeners.add(entry);
        return { remove: () => listeners.delete(entry) };
      }
    }
  }));
  for (const name of ['XMLHttpRequest', 'FormData']) {
    global[name] = require(`react-native/Libraries/Network/${name}`).default;
  }
  return calls;
}
