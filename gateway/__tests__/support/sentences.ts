import { appendChecksum } from '../../src/feed/checksum';

export const START_MS = Date.UTC(2026, 2, 14, 12);

export const buildSentence = (body: string) => `$${appendChecksum(body)}`;
export const buildTagBlock = (parameters: string) => `\\${appendChecksum(parameters)}\\`;

const formatAngle = (angle: number, width: number, sides: string) => {
  const value = Math.trunc(Math.abs(angle)) * 100 + (Math.abs(angle) % 1) * 60;
  return `${value.toFixed(5).padStart(width, '0')},${sides[angle < 0 ? 1 : 0]}`;
};

const formatTime = (atMs: number) => new Date(atMs).toISOString().slice(11, 22).replaceAll(':', '');

const formatDate = (atMs: number) =>
  new Date(atMs).toISOString().slice(2, 10).split('-').reverse().join('');

const formatPosition = (lat: number, lon: number) =>
  `${formatAngle(lat, 10, 'NS')},${formatAngle(lon, 11, 'EW')}`;

export const buildRmc = ({
  talker = 'GP',
  atMs = START_MS,
  lat = 35.5,
  lon = 139.75,
  sogKn = 12,
  cogDeg = 90,
} = {}) =>
  buildSentence(
    `${talker}RMC,${formatTime(atMs)},A,${formatPosition(lat, lon)},${sogKn.toFixed(1)},${cogDeg.toFixed(1)},${formatDate(atMs)},,,A`,
  );

export const buildGga = ({ talker = 'GP', atMs = START_MS, lat = 35.5, lon = 139.75 } = {}) =>
  buildSentence(
    `${talker}GGA,${formatTime(atMs)},${formatPosition(lat, lon)},1,09,0.9,21.0,M,,M,,`,
  );

export const buildAlf = ({
  talker = 'FD',
  priority = 'A',
  state = 'V',
  alertId = 3001,
  instance = '1',
  text = 'Bilge level',
} = {}) =>
  buildSentence(`${talker}ALF,1,1,0,,B,${priority},${state},,${alertId},${instance},1,0,${text}`);
