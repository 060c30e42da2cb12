import axios, { AxiosError, CanceledError } from "axios";

const listeners = new Set();
const sockets = new Set();

function announce() {
  for (const listener of listeners) listener({ isConnected: network.isUp });
}

/** The phone's connection. Requests go on to the real server unless it is down or told otherwise. */
export const network = {
  origin: "",
  isUp: true,
  /** Every request that the app tried, as `{method, path, body, token}`. */
  requests: [],
  /**
   * Set it to `(request, forward) => Response` to stand between the app and the server.
   * Throwing is a lost connection, so `await forward(); throw ...` loses only the reply.
   */
  intercept: undefined,
  sent(method, path) {
    return network.requests.filter(
      (request) => request.method === method && request.path === path,
    );
  },
  goOffline() {
    network.isUp = false;
    for (const socket of sockets) socket.close();
    announce();
  },
  goOnline() {
    network.isUp = true;
    announce();
  },
  reset() {
    Object.assign(network, { isUp: true, requests: [], intercept: undefined });
  },
};

export const expoNetwork = {
  addNetworkStateListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

async function carry(config) {
  const url = axios.getUri(config);
  const method = config.method.toUpperCase();
  const headers = config.headers.toJSON();
  const isJson = typeof config.data === "string";
  // As on a phone, the transport writes the multipart boundary itself.
  if (!isJson) delete headers["Content-Type"];
  const request = {
    method,
    path: new URL(url).pathname,
    body: isJson ? JSON.parse(config.data) : config.data,
    token: headers.Authorization?.replace("Bearer ", ""),
  };
  network.requests.push(request);
  const forward = () => fetch(url, { method, headers, body: config.data });
  try {
    if (!network.isUp) throw new Error("The phone is offline");
    const response = await (network.intercept?.(request, forward) ?? forward());
    return {
      config,
      status: response.status,
      headers: Object.fromEntries(response.headers),
      data: await response.text(),
    };
  } catch {
    if (config.signal?.aborted) throw new CanceledError();
    throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  }
}

export function installNetwork() {
  axios.defaults.adapter = carry;
  globalThis.WebSocket = class extends WebSocket {
    constructor(url, protocols) {
      // The server has no socket at /health, so an offline phone's attempt fails.
      super(network.isUp ? url : new URL("/health", url).href, protocols);
      sockets.add(this);
      this.addEventListener("close", () => sockets.delete(this));
    }
  };
}
