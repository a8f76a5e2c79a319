/** Base64 conversion that works in Node and in a browser. */
import { strFromU8, strToU8 } from 'fflate';

export const decodeBase64 = (base64) => strToU8(atob(base64), true);
export const encodeBase64 = (bytes) => btoa(strFromU8(bytes, true));
