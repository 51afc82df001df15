import { request as createRequest } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { DeviceEventEmitter, NativeModules } from 'react-native';

const requests = [];

async function sendHttpRequest({ method, url, headers, data }) {
  const response = await new Promise((resolve, reject) => {
    createRequest(url, { method, headers }, resolve).on('error', reject).end(data.string);
  });
  return { status: response.statusCode, headers: response.headers, body: await readText(response) };
}

function setTransport(sendRequest) {
  NativeModules.Networking.sendRequest.mockImplementation((request, onCreated) => {
    const id = requests.length + 1;
    onCreated(id);
    const completion = sendRequest(request).then(
      ({ status, headers, body }) => {
        DeviceEventEmitter.emit('didReceiveNetworkResponse', [id, status, headers, request.url]);
        DeviceEventEmitter.emit('didReceiveNetworkData', [id, body]);
        DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, '', false]);
      },
      error => DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, String(error), false]),
    );
    requests.push(completion);
  });
}

/** Makes Node's HTTP client the native half of React Native's own `XMLHttpRequest`. */
export function connectNetwork() {
  setTransport(sendHttpRequest);
}

export function disconnectNetwork() {
  setTransport(() => Promise.reject(new Error('the network is unreachable')));
}

/** Answers the requests under way and no later one, so that none outlives its test. */
export async function drainNetwork() {
  NativeModules.Networking.sendRequest.mockReset();
  await Promise.all(requests);
}
