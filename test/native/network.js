// The phone's HTTP and WebSocket clients, connected to the test server.
import { AxiosError } from 'axios';
import { server } from './server';

const { fetch, WebSocket: NodeWebSocket } = globalThis.nodeNetwork;

let stubs = [];
const sockets = new Set();

export const network = {
  /** Every request of the app since `reset`, as `{ method, url, path, body, headers }`. */
  requests: [],
  socketUrls: [],
  isOffline: false,

  /**
   * Answers the requests whose `METHOD /path` matches `pattern`. `respond` gets the request and a
   * function that forwards it; it returns `{ status, data }`, or nothing for a lost connection.
   * Returns the function that removes the stub.
   */
  stub(pattern, respond) {
    const stub = { pattern, respond };
    stubs.unshift(stub);
    return () => (stubs = stubs.filter((other) => other !== stub));
  },

  /** The next matching request reaches the server, but its reply is lost. */
  dropNextReply(pattern) {
    const removeStub = network.stub(pattern, async (_request, forward) => {
      removeStub();
      await forward();
    });
  },

  listRequests: (pattern) => network.requests.filter((request) => isMatch(request, pattern)),

  closeSockets() {
    for (const socket of sockets) socket.terminate();
    sockets.clear();
  },

  reset() {
    stubs = [];
    Object.assign(network, { requests: [], socketUrls: [], isOffline: false });
  },
};

function isMatch({ method, path }, pattern) {
  const line = `${method} ${path}`;
  return typeof pattern === 'string' ? line === pattern : pattern.test(line);
}

/** Accepts a `{ uri, name, type }` part, as the phone's does. Each is sent as a test JPEG. */
export class FormData extends globalThis.FormData {
  localFiles = new Map();

  append(fieldName, value, ...rest) {
    if (value?.uri) this.localFiles.set(fieldName, value);
    super.append(fieldName, value, ...rest);
  }

  async loadLocalFiles() {
    for (const [fieldName, { name, type }] of this.localFiles) {
      this.set(fieldName, new Blob([await server.createJpeg()], { type }), name);
    }
  }
}

async function forwardRequest({ method, url, headers }, body) {
  const isForm = body instanceof FormData;
  if (isForm) await body.loadLocalFiles();
  const sentHeaders = headers.concat(isForm || !body ? { 'Content-Type': null } : {}).toJSON();
  const response = await fetch(url, { method, body, headers: sentHeaders });
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    data: await response.text(),
  };
}

/** An axios adapter. */
export async function sendRequest(config, url) {
  const request = {
    method: config.method.toUpperCase(),
    url,
    path: new URL(url).pathname,
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    headers: config.headers,
  };
  network.requests.push(request);

  const forward = () => forwardRequest(request, config.data);
  const respond = stubs.find(({ pattern }) => isMatch(request, pattern))?.respond ?? forward;
  const reply = network.isOffline ? undefined : await respond(request, forward);
  if (!reply) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

  const response = { status: 200, headers: {}, ...reply, config };
  if (config.validateStatus(response.status)) return response;
  throw new AxiosError(`status ${response.status}`, undefined, config, undefined, response);
}

export class WebSocket extends NodeWebSocket {
  constructor(url) {
    super(url);
    network.socketUrls.push(url);
    sockets.add(this);
    // Unlike a phone, Node throws an error event that has no listener.
    this.on('error', () => {});
    if (network.isOffline) this.terminate();
  }
}
