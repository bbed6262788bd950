/** Returns `value` with a lower-case scheme and no trailing slash, so that a path can follow. */
export const normalizeServerUrl = (value: string | undefined): string => {
  const url = value?.trim();
  if (!url) {
    throw new Error(
      'HEADLAND_SERVER_URL was not set when this bundle was built. See .env.example.',
    );
  }
  return url.replace(/^https?:/i, scheme => scheme.toLowerCase()).replace(/\/+$/, '');
};
