import {readFileSync} from 'node:fs';
import {createSecureContext} from 'node:tls';
import {Command, Option} from 'commander';
import {isDemoFolder} from './dataFolder';
import {dataOption, LOOPBACK, portOption} from './options';

type Options = {
  data: string;
  port: number;
  host?: string;
  tlsCert?: string;
  tlsKey?: string;
  behindProxy?: string;
};

const isLoopback = (host: string) => /^(localhost|::1|127(\.\d{1,3}){3})$/i.test(host);

function readCertificate({tlsCert, tlsKey}: Options) {
  if (!tlsCert || !tlsKey) throw new Error('Give --tls-cert and --tls-key together.');
  try {
    const certificate = {cert: readFileSync(tlsCert), key: readFileSync(tlsKey)};
    createSecureContext(certificate);
    return certificate;
  } catch (error) {
    throw new Error(`The certificate or its key cannot be used. ${(error as Error).message}`);
  }
}

async function serve(options: Options) {
  const {data, port, behindProxy} = options;
  if (isDemoFolder(data)) {
    throw new Error(`${data} is a demo's folder, whose passwords are public. Choose another.`);
  }
  const hasCertificate = Boolean(options.tlsCert ?? options.tlsKey);
  const host = options.host?.trim() || (hasCertificate ? '0.0.0.0' : LOOPBACK);
  if (!hasCertificate && !behindProxy && !isLoopback(host)) {
    throw new Error(
      `Serving on ${host} needs encryption. Give --tls-cert and --tls-key, or --behind-proxy.`,
    );
  }
  // A log on a full disk, or a closed pipe, must not stop the server.
  process.stderr.on('error', () => {});
  // Workers and other commands start sooner without the HTTP libraries.
  const {listen} = await import('./listen');
  const url = await listen(data, {
    host,
    port,
    certificate: hasCertificate ? () => readCertificate(options) : undefined,
    proxies: behindProxy,
    log: process.stderr,
  });
  console.log(`Serving at ${url}`);
}

export const serveCommand = new Command('serve')
  .description('run the server; DATABASE_URL selects PostgreSQL, and S3_URL an object store')
  .addOption(dataOption())
  .addOption(portOption())
  .option('--host <address>', 'the address to listen on (default: loopback, or all with TLS)')
  .option('--tls-cert <file>', 'the certificate chain, in PEM; SIGHUP reads it again')
  .option('--tls-key <file>', "the certificate's private key, in PEM")
  .addOption(
    new Option(
      '--behind-proxy [addresses]',
      'a proxy at these addresses or ranges, separated by commas, does TLS',
    ).preset('loopback'),
  )
  .action(serve);
