import {GZIP_JSON_HEADERS, type GzipRequest} from './gzip.types';

export async function gzipBody(json: string): Promise<GzipRequest> {
  const zipped = new Blob([json]).stream().pipeThrough(new CompressionStream('gzip'));
  return {body: await new Response(zipped).arrayBuffer(), headers: GZIP_JSON_HEADERS};
}
