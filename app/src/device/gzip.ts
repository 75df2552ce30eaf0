import {GZIP_JSON_HEADERS, type GzipRequest} from './gzip.types';

/**
 * React Native's networking compresses a string body that carries this header. Compressing it
 * here would fail: Android drops the header from binary bodies, and iOS compresses them again.
 */
export async function gzipBody(json: string): Promise<GzipRequest> {
  return {body: json, headers: GZIP_JSON_HEADERS};
}
