import {
  MalformedPacking,
  PACKING,
  PACKING_HEADER,
  PackingTooLarge,
  unpack,
} from '@field/core/protocol/packing';
import {errorCodes, type FastifyRequest} from 'fastify';
import {ApiError} from './errors';

export const usesPacking = (headers: FastifyRequest['headers']) =>
  headers[PACKING_HEADER] === PACKING;

/** Runs before a push is checked, so that packed changes meet the same rules and limits as others. */
export async function unpackChanges({headers, body, routeOptions}: FastifyRequest) {
  if (!usesPacking(headers) || typeof body !== 'object' || !body || !('changes' in body)) return;
  try {
    body.changes = unpack(body.changes, routeOptions.bodyLimit);
  } catch (error) {
    if (error instanceof PackingTooLarge) throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
    if (!(error instanceof MalformedPacking)) throw error;
    throw new ApiError(400, 'badRequest', 'changes: This is neither a list nor packed columns.');
  }
}
