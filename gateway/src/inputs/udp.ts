import { createSocket, type RemoteInfo } from 'node:dgram';
import { once } from 'node:events';
import { isIPv4, isIPv6 } from 'node:net';
import type { InputContext, SocketAddress } from './input';
import { NMEA_ENCODING } from './lineSplitter';
import { runWithReconnect } from './reconnect';

interface UdpAddress extends SocketAddress {
  /** The local address of the interface on which a multicast group is joined. */
  interfaceAddress?: string;
}

/** IEC 61162-450 starts radar images and other binary transfers with these tokens. */
const BINARY_TRANSFER_HEADER = /^R[apr]UdP/;

const isMulticastAddress = (host: string): boolean => {
  const firstOctet = Number(host.split('.')[0]);
  return isIPv4(host)
    ? firstOctet >= 224 && firstOctet <= 239
    : isIPv6(host) && /^ff..:/i.test(host);
};

/** A datagram holds whole lines. The last one may lack its line ending. */
const splitDatagram = (datagram: Buffer): string[] => {
  const text = datagram.toString(NMEA_ENCODING);
  return BINARY_TRANSFER_HEADER.test(text) ? [] : text.split(/[\r\n]+/);
};

const receiveDatagrams = async (
  { host, port, interfaceAddress }: UdpAddress,
  { decoder, signal, onObservations, onConnectionChange }: InputContext,
): Promise<void> => {
  const isMulticast = isMulticastAddress(host);
  const socket = createSocket({ type: isIPv6(host) ? 'udp6' : 'udp4', reuseAddr: true });
  socket.on('message', (datagram: Buffer, sender: RemoteInfo) => {
    void onObservations(decoder.decodeLines(splitDatagram(datagram), `${sender.address}:${port}`));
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
