import { DEFAULTS } from '../defaults';
import { readVoyageFile } from '../voyage/fileContent';
import { parseRoute } from '../voyage/rtz';

export const printRoute = async (filePath: string): Promise<void> => {
  const { plan } = parseRoute(await readVoyageFile(filePath), DEFAULTS.crossTrackLimitM);
  console.log(JSON.stringify(plan));
};
