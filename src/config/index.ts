import { HEADLAND_SERVER_URL } from '@env';
import { normalizeServerUrl } from './serverUrl';

export const getServerUrl = (): string => normalizeServerUrl(HEADLAND_SERVER_URL);
