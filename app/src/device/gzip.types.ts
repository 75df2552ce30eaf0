export interface GzipRequest {
  body: string | ArrayBuffer;
  headers: Record<string, string>;
}

export const GZIP_JSON_HEADERS = {'Content-Type': 'application/json', 'Content-Encoding': 'gzip'};
