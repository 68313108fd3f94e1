import { LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';

export interface LoggerSettings {
  level: string;
  /** Defaults to standard output. */
  stream?: { write: (line: string) => void };
}

const EMAIL_ADDRESS_PATTERN = /[^\s<>/]{1,254}@[^\s<>]{1,254}/g;

/** An SMTP server quotes the recipient in its refusal. */
function redactAddresses(text: string): string {
  return text.replace(EMAIL_ADDRESS_PATTERN, '[address]');
}

/** Omits all other properties: those of pg and nodemailer errors hold row values and recipients. */
function serializeError(error: Error & { code?: string }): {
  type: string;
  code?: string;
  message: string;
  stack: string;
} {
  return {
    type: error.name,
    code: error.code,
    message: redactAddresses(error.message),
    stack: redactAddresses(error.stack ?? ''),
  };
}

/** Fastify's own request log is off, because it contains the client's IP address and the URL. */
export function getLoggingOptions(
  settings: LoggerSettings,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logger: { ...settings, serializers: { err: serializeError } },
    logController: new LogController({ disableRequestLogging: true }),
  };
}

export function registerRequestLog(app: FastifyInstance): void {
  app.addHook('onResponse', ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const durationMs = Math.round(elapsedTime);
    log.info({ method, route: routeOptions.url, statusCode, durationMs }, 'Request completed');
    done();
  });
}
