import { DatagramSplitter } from '../../src/inputs/datagramSplitter';
import { buildAlf, buildRmc, buildTagBlock } from '../support/sentences';

const RMC = buildRmc();

/** Each datagram is its sender and its text. */
const splitDatagrams = datagrams => {
  const splitter = new DatagramSplitter();
  return datagrams
    .flatMap(([sender, text]) => splitter.splitDatagram(sender, Buffer.from(text)))
    .filter(line => line !== '');
};

test('joins a line that is cut at any index', () => {
  const line = buildTagBlock('s:FD0001') + buildAlf();
  for (let index = 1; index < line.length; index++) {
    const datagrams = [line.slice(0, index), line.slice(index)].map(text => ['panel', text]);
    expect(splitDatagrams(datagrams)).toEqual([line]);
  }
});

test('keeps the partial lines of two senders apart', () => {
  const datagrams = [
    ['receiver', RMC.slice(0, 20)],
    ['gyro', '$HEHDT,7'],
    ['receiver', RMC.slice(20)],
  ];
  expect(splitDatagrams(datagrams)).toEqual([RMC]);
});

test('does not append a new sentence to a line whose end was lost', () => {
  const datagrams = ['$GPGGA,12', RMC].map(text => ['receiver', text]);
  expect(splitDatagrams(datagrams)).toEqual(['$GPGGA,12', RMC]);
});
