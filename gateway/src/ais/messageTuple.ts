import type { AisMessage } from './aisMessage';

/** Between threads, an array is copied faster than an object with its keys. */
export const packMessage = ({ mmsi, name, voyage, position }: AisMessage) =>
  [
    mmsi,
    name,
    voyage,
    position &&
      ([
        position.lat,
        position.lon,
        position.sogKn,
        position.cogDeg,
        position.headingDeg,
        position.second,
        position.isMeasured,
      ] as const),
  ] as const;

export type MessageTuple = ReturnType<typeof packMessage>;

export const unpackMessage = ([mmsi, name, voyage, position]: MessageTuple): AisMessage => {
  if (!position) {
    return { mmsi, name, position, voyage };
  }
  const [lat, lon, sogKn, cogDeg, headingDeg, second, isMeasured] = position;
  return {
    mmsi,
    name,
    position: { lat, lon, sogKn, cogDeg, headingDeg, second, isMeasured },
    voyage,
  };
};
