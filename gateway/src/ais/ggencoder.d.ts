declare module 'ggencoder' {
  /** Which properties are set depends on the message type. */
  export class AisDecode {
    constructor(sentence: string);
    aistype: number;
    mmsi: string;
    immsi: number;
    lat?: number;
    lon?: number;
    sog?: number;
    cog?: number;
    hdg?: number;
    utc?: number;
    shipname?: string;
    destination?: string;
    etaMo?: number;
    etaDay?: number;
    etaHr?: number;
    etaMin?: number;
    GetInt(startBit: number, bitCount: number, isSigned?: boolean): number;
  }
}
