import type {FastifyReply} from 'fastify';

/** Sends what a job has already written as JSON. The route's schema only describes it. */
export const sendJson = async (reply: FastifyReply, json: Promise<string>) =>
  reply.type('application/json').send(await json);
