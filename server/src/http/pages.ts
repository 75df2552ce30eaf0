import {sep} from 'node:path';
import helmet from '@fastify/helmet';
import serveFolder from '@fastify/static';
import {PHONE_REDIRECT} from '@field/core/protocol/signIn';
import type {FastifyInstance} from 'fastify';

const SELF = "'self'";
const NONE = "'none'";

/** For what a browser shows. API replies go without these headers, which are dear on 2G. */
export async function protectPages(pages: FastifyInstance, connectTo: string[] = []) {
  pages.addHook('onRequest', async ({protocol}, reply) => {
    if (protocol === 'https') void reply.header('strict-transport-security', 'max-age=31536000');
  });
  await pages.register(helmet, {
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // react-native-web writes its styles inline.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'blob:', 'data:'],
        connectSrc: [SELF, 'blob:', ...connectTo],
        // Browsers hold a form's redirect to this list too.
        formAction: [SELF, new URL(PHONE_REDIRECT).protocol],
        baseUri: [NONE],
        objectSrc: [NONE],
        frameAncestors: [NONE],
      },
    },
  });
}

/** Files in `assets/` carry their hash in their name, so they never change. */
export const serveWebBuild = (pages: FastifyInstance, root: string) =>
  pages.register(serveFolder, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const isHashed = path.slice(root.length).includes(`${sep}assets${sep}`);
      response.setHeader('cache-control', isHashed ? 'max-age=31536000, immutable' : 'no-cache');
    },
  });
