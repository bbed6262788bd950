import { decodeAlc } from './alc';
import { decodeAlf } from './alf';
import { decodeAlr } from './alr';
import { decodeCur } from './cur';
import { splitFields } from './fields';
import { decodeGga } from './gga';
import { decodeGll } from './gll';
import { decodeHdg } from './hdg';
import { decodeHdt } from './hdt';
import { decodeMwd } from './mwd';
import { decodeMwv } from './mwv';
import type { Reading, SentenceDecoder } from './readings';
import { decodeRmc } from './rmc';
import { decodeThs } from './ths';
import { decodeVdm, decodeVdo } from './vdm';
import { decodeVdr } from './vdr';
import { decodeVtg } from './vtg';
import { decodeZda } from './zda';

export type * from './readings';

const DECODERS = new Map<string, SentenceDecoder>([
  ['ALC', decodeAlc],
  ['ALF', decodeAlf],
  ['ALR', decodeAlr],
  ['CUR', decodeCur],
  ['GGA', decodeGga],
  ['GLL', decodeGll],
  ['HDG', decodeHdg],
  ['HDT', decodeHdt],
  ['MWD', decodeMwd],
  ['MWV', decodeMwv],
  ['RMC', decodeRmc],
  ['THS', decodeThs],
  ['VDM', decodeVdm],
  ['VDO', decodeVdo],
  ['VDR', decodeVdr],
  ['VTG', decodeVtg],
  ['ZDA', decodeZda],
]);

/** Decodes the comma-separated `data` of a sentence. Returns null for an unknown `formatter`. */
export const decodeSentence = (formatter: string, data: string): Reading | null =>
  DECODERS.get(formatter)?.(splitFields(data)) ?? null;
