import { createSocket, type RemoteInfo } from 'node:dgram';
import { once } from 'node:events';
import { isIPv4, isIPv6 } from 'node:net';
import { DatagramSplitter } from './datagramSplitter';
import type { InputContext, SocketAddress } from './input';
import { runWithReconnect } from './reconnect';

interface UdpAddress extends SocketAddress {
  /** The local address of the interface on which a multicast group is joined. */
  interfaceAddress?: string;
}

const isMulticastAddress = (host: string): boolean => {
  const firstOctet = Number(host.split('.')[0]);
  return isIPv4(host)
    ? firstOctet >= 224 && firstOctet <= 239
    : isIPv6(host) && /^ff..:/i.test(host);
};

const receiveDatagrams = async (
  { host, port, interfaceAddress }: UdpAddress,
  { decoder, signal, onObservations, onConnectionChange }: InputContext,
): Promise<void> => {
  const isMulticast = isMulticastAddress(host);
  const socket = createSocket({ type: isIPv6(host) ? 'udp6' : 'udp4', reuseAddr: true });
  const splitter = new DatagramSplitter();
  socket.on('message', (datagram: Buffer, sender: RemoteInfo) => {
    const lines = splitter.splitDatagram(`${sender.address}:${sender.port}`, datagram);
    void onObservations(decoder.decodeLines(lines, `${sender.address}:${port}`));
  });
  try {
    // Binding to the group keeps out other groups on the same port. Windows does not allow it.
    socket.bind(port, isMulticast && process.platform === 'win32' ? undefined : host);
    await once(socket, 'listening', { signal });
    if (isMulticast) {
      socket.addMembership(host, interfaceAddress);
    }
    onConnectionChange(null);
    await once(socket, 'close', { signal });
  } finally {
    socket.close();
  }
};

/** Listens on a local address or a multicast group, and retries while the network is not up. */
export const readUdp = (address: UdpAddress, context: InputContext): Promise<void> =>
  runWithReconnect(context, () => receiveDatagrams(address, context));
