import { once } from 'node:events';
import { API_ROUTES, buildRoutePath, ErrorBodySchema } from '@headland/contract';
import * as v from 'valibot';
import WebSocket from 'ws';
import { waitUntil } from '../../../dev/waitUntil';

/** Calls a route of the contract. A JSON answer must match the contract's schema. */
export const callRoute = async (serverUrl, secret, name, { params, query, body, headers } = {}) => {
  const route = API_ROUTES[name];
  const url = `${serverUrl}${buildRoutePath(route.path, params)}?${new URLSearchParams(query)}`;
  const response = await fetch(url, {
    method: route.method,
    headers: {
      'content-type': 'application/json',
      ...(secret && { authorization: `Bearer ${secret}` }),
      ...headers,
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  const json = isJson ? JSON.parse(text) : undefined;
  if (isJson) {
    // Parsing drops unknown fields, so equality also proves that none leaked.
    expect(v.parse(response.ok ? route.response : ErrorBodySchema, json)).toEqual(json);
  }
  return { status: response.status, headers: response.headers, body: json, text };
};

export const createClient = (getServerUrl, secret) => {
  const request = (name, input) => callRoute(getServerUrl(), secret, name, input);
  return {
    request,
    /** Returns the body of a successful answer, and throws on any other. */
    call: async (name, input) => {
      const { status, body, text } = await request(name, input);
      if (status >= 400) {
        throw new Error(`${name} answered ${status}: ${text}`);
      }
      return body ?? text;
    },
    getErrorCode: async (name, input) => (await request(name, input)).body?.code,
  };
};

/** Opens a socket that records its frames, each checked against `schema`. */
export const openSocket = async (url, schema, options) => {
  const socket = new WebSocket(url, options);
  const frames = [];
  socket.on('message', data => frames.push(v.parse(schema, JSON.parse(String(data)))));
  const closed = new Promise(resolve => {
    socket.on('close', (code, reason) => resolve({ code, reason: String(reason) }));
  });
  await once(socket, 'open');
  socket.on('error', () => socket.terminate());

  const listFrames = type => frames.filter(frame => frame.type === type);
  const sendFrame = frame => socket.send(JSON.stringify(frame));
  const waitForFrame = (type, index = 0) => waitUntil(() => listFrames(type)[index]);
  return {
    socket,
    frames,
    closed,
    listFrames,
    sendFrame,
    waitForFrame,
    /** Lists the frames of `type` that the server sent before it answered a new ping. */
    flushFrames: async type => {
      const pongCount = listFrames('pong').length;
      sendFrame({ type: 'ping' });
      await waitForFrame('pong', pongCount);
      return listFrames(type);
    },
  };
};
