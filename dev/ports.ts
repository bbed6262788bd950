import { once } from 'node:events';
import { createServer } from 'node:net';

const MAX_PORT = 65_535;

export const DEFAULT_PORTS = { PORT: 4000, PREVIEW_PORT: 5173, BRIDGE_PORT: 4100 };

type PortVariable = keyof typeof DEFAULT_PORTS;

export const readPort = (name: PortVariable): number => {
  const port = Number(process.env[name] || DEFAULT_PORTS[name]);
  if (!Number.isInteger(port) || port < 0 || port > MAX_PORT) {
    throw new Error(`${name} is "${process.env[name]}", but must be from 0 to ${MAX_PORT}.`);
  }
  return port;
};

/** Reads the port in the environment variable `name`, and checks that it is free on loopback. */
export const readFreePort = async (name: PortVariable): Promise<number> => {
  const port = readPort(name);
  const probe = createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
  } catch (cause) {
    throw new Error(`Port ${port} is not available. Set ${name} to another port.`, { cause });
  }
  await once(probe.close(), 'close');
  return port;
};
