import { splitTrack, type Position, type Vessel } from '@headland/contract';
import { stringify } from 'csv-stringify/sync';
import { buildBaseName, ExportedFile } from './exportedFile';
import { markup } from './markup';

interface Track {
  vessel: Pick<Vessel, 'name' | 'imo'>;
  points: Position[];
  endsAt: string;
}

const CSV_COLUMNS = [
  'at',
  'lat',
  'lon',
  'sogKn',
  'cogDeg',
  'headingDeg',
  'suspect',
  'vessel',
  'imo',
];

const renderCsv = ({ vessel, points }: Track): string =>
  stringify(
    points.map(point => [
      point.at,
      point.lat,
      point.lon,
      point.sogKn,
      point.cogDeg,
      point.headingDeg,
      point.suspect,
      vessel.name,
      vessel.imo,
    ]),
    {
      columns: CSV_COLUMNS,
      header: true,
      // Without the byte order mark, Excel reads the vessel's name in a legacy encoding.
      bom: true,
      escape_formulas: true,
      cast: {
        boolean: String,
      },
    },
  );

// GPX takes decimals without an exponent, and longitudes below 180.
const renderGpxPoint = ({ lat, lon, at, suspect }: Position) => markup`
      <trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7).replace(/^180/, '-180')}"><time>${at}</time>${suspect ? markup`<type>suspect</type>` : null}</trkpt>`;

const renderGpxSegment = (points: Position[]) => markup`
    <trkseg>${points.map(renderGpxPoint)}
    </trkseg>`;

const renderGpx = ({ vessel, points }: Track): string =>
  markup`<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Headland" xmlns="http://www.topografix.com/GPX/1/1">
  <trk>
    <name>${vessel.name}</name>
    <desc>IMO ${vessel.imo}</desc>${splitTrack(points).map(renderGpxSegment)}
  </trk>
</gpx>
`.source;

export const exportTrack = (format: 'csv' | 'gpx', track: Track): ExportedFile => {
  const fileName = `${buildBaseName('track', track.vessel.imo, track.endsAt)}.${format}`;
  return format === 'csv'
    ? new ExportedFile('text/csv', fileName, renderCsv(track))
    : new ExportedFile('application/gpx+xml', fileName, renderGpx(track));
};
