import {
  formatLatitude,
  formatLongitude,
  type AisTarget,
  type WeatherSample,
} from '@headland/contract';
import { AisEncode } from 'ggencoder';
import moment from 'moment';
import { appendChecksum } from '../../../gateway/src';
import type { SimulatedFix, SimulatedVoyage } from '../../simulation';

const formatSentence = (...fields: (string | number | null)[]): string =>
  `$${appendChecksum(fields.join(','))}\r\n`;

const formatAisSentence = (message: ConstructorParameters<typeof AisEncode>[0]): string =>
  `${new AisEncode(message).nmea}\r\n`;

/** Converts `35°30.000′N` to the two NMEA fields `3530.000,N`. */
const convertAngle = (text: string): string => text.replace('°', '').replace('′', ',');

/** Formats RMC and HDT. */
export const formatFixSentences = ({
  at,
  lat,
  lon,
  sogKn,
  cogDeg,
  headingDeg,
}: SimulatedFix): string => {
  const time = moment.utc(at).format('HHmmss.SS');
  const date = moment.utc(at).format('DDMMYY');
  const position = [formatLatitude(lat), formatLongitude(lon)].map(convertAngle);
  return (
    formatSentence('GPRMC', time, 'A', ...position, sogKn, cogDeg, date, null, null, 'A') +
    formatSentence('HEHDT', headingDeg, 'T')
  );
};

/** Formats MWD and VDR. */
export const formatWeatherSentences = (weather: WeatherSample): string =>
  formatSentence('WIMWD', weather.windDirDeg, 'T', null, 'M', weather.windKn, 'N', null, 'M') +
  formatSentence('VDVDR', weather.currentDirDeg, 'T', null, 'M', weather.currentKn, 'N');

/** Formats a target's position report (type 1) and, if it has a name, its static data (type 24). */
export const formatTargetSentences = ({ mmsi, name, lat, lon, sogKn, cogDeg }: AisTarget): string =>
  (name ? formatAisSentence({ aistype: 24, mmsi, part: 0, shipname: name }) : '') +
  formatAisSentence({ aistype: 1, mmsi, lat, lon, sog: sogKn, cog: cogDeg });

/** Formats the own ship's voyage data (type 5). */
export const formatVoyageSentence = (mmsi: string, voyage: SimulatedVoyage): string => {
  const eta = new Date(voyage.eta);
  return formatAisSentence({
    aistype: 5,
    own: true,
    mmsi,
    destination: voyage.destination.toUpperCase(),
    etaMo: eta.getUTCMonth() + 1,
    etaDay: eta.getUTCDate(),
    etaHr: eta.getUTCHours(),
    etaMin: eta.getUTCMinutes(),
  });
};
