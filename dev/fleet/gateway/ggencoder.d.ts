declare module 'ggencoder' {
  export class AisEncode {
    constructor(message: { aistype: number; mmsi: string } & Record<string, unknown>);
    /** The complete sentence, with its checksum. */
    nmea: string;
  }
}
