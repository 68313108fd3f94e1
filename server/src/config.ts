import { isIP } from 'node:net';
import { array, number, object, string, ValidationError, type InferType } from 'yup';

const MIN_SECRET_LENGTH = 32;

function splitList(_value: unknown, originalValue: unknown): unknown {
  if (typeof originalValue !== 'string') return originalValue;
  return originalValue.split(',').flatMap((entry) => entry.trim() || []);
}

// Each message is explicit, because yup's defaults can quote the value, which may be a secret.
const requiredText = string().trim().required('${path} is not set');

function defineUrlSetting(...protocols: string[]): typeof requiredText {
  return requiredText.test(
    'has-protocol',
    `\${path} must be a URL that starts with ${protocols.map((name) => `${name}//`).join(' or ')}`,
    (text) => !text || (URL.canParse(text) && protocols.includes(new URL(text).protocol)),
  );
}

function isIpRange(text: string): boolean {
  const [, address = '', prefixLength = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  const ipVersion = isIP(address);
  return ipVersion !== 0 && Number(prefixLength) <= (ipVersion === 4 ? 32 : 128);
}

const configSchema = object({
  DATABASE_URL: defineUrlSetting('postgres:', 'postgresql:'),
  PUBLIC_URL: defineUrlSetting('https:'),
  HASH_SECRET: requiredText.min(MIN_SECRET_LENGTH, '${path} must have at least ${min} characters'),
  SMTP_URL: defineUrlSetting('smtp:', 'smtps:'),
  MAIL_FROM: requiredText.email('${path} must be an e-mail address'),
  FEEDBACK_TO: requiredText.email('${path} must be an e-mail address'),
  STRIPE_SECRET_KEY: requiredText,
  STRIPE_WEBHOOK_SECRET: requiredText,
  STRIPE_PRICE_ID: requiredText,
  ALLOWED_REGIONS: array(
    requiredText.uppercase().matches(/^[A-Z]{2}$/, '${path} must be an ISO 3166-1 alpha-2 code'),
  )
    .transform(splitList)
    .required('${path} is not set'),
  MAP_DIRECTORY: requiredText,
  TRUSTED_PROXIES: array(
    requiredText.test('is-ip-range', '${path} must be an IP address or a CIDR range', isIpRange),
  )
    .transform(splitList)
    .default([]),
  HOST: requiredText.default('127.0.0.1'),
  PORT: number().typeError('${path} must be a number').integer().min(0).max(65535).default(8790),
  LOG_LEVEL: requiredText.oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type ServerConfig = InferType<typeof configSchema>;

/** Throws one error that names every missing or invalid setting. An empty value counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  try {
    return configSchema.validateSync(settings, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new Error(['Invalid configuration:', ...error.errors].join('\n  '));
  }
}
