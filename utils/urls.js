import { webAddress } from '@sabacho/functions/models/values.js';

export const JPEG_URI_PREFIX = 'data:image/jpeg;base64,';

export const isWebUrl = (url) => webAddress.safeParse(url).success;

/** Release builds block plain http. An address with its own port has no https twin to try. */
export const preferHttps = (url) => url.replace(/^http:(\/\/[^/:?#]+)(?=[/?#]|$)/i, 'https:$1');

export const playerPath = (profileId) => `players/${profileId}`;
