import type { Vessel } from '@headland/contract';

type SearchableVessel = Pick<Vessel, 'name' | 'imo' | 'mmsi'>;

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Characters that Unicode does not decompose into a base letter and an accent. */
const FOLDED_CHARACTERS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ß: 'ss',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

const normalizeSearchText = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(/[^ -~]/g, character => FOLDED_CHARACTERS[character] ?? character);

/** Returns a predicate for texts that hold every word of `query`, ignoring case and accents. */
export const createTextMatcher = (query: string): ((text: string) => boolean) => {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return text => words.every(word => normalizeSearchText(text).includes(word));
};

const NUMBER_QUERY = /^(imo|mmsi)?[\s:.]*(\d[\d\s]{2,})$/;

/** Returns a predicate for vessels by name, or by three or more digits of the IMO or MMSI. */
export const createVesselMatcher = (query: string): ((vessel: SearchableVessel) => boolean) => {
  const matchesName = createTextMatcher(query);
  const [, label, spacedDigits] = NUMBER_QUERY.exec(normalizeSearchText(query).trim()) ?? [];
  const digits = spacedDigits?.replace(/\s/g, '');
  if (!digits) {
    return vessel => matchesName(vessel.name);
  }
  return ({ name, imo, mmsi }) =>
    matchesName(name) ||
    (label !== 'mmsi' && imo.includes(digits)) ||
    (label !== 'imo' && mmsi.includes(digits));
};
