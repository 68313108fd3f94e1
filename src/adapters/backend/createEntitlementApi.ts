import { array, boolean, number, object, string } from 'yup';
import { ENTITLEMENT_STATUSES, type EntitlementApi } from '../../services/EntitlementApi';
import type { HttpClient } from '../http/HttpClient';
import { getAuthorizationHeaders } from './backendRequests';

/** The backend can make several calls to the payment gateway before it answers. */
const CHECKOUT_TIMEOUT_MS = 20_000;
const STRICT = { strict: true };

const entitlementListSchema = object({
  userId: string().required(),
  hasOpenCheckout: boolean().required(),
  entitlements: array(
    object({
      userId: string().required(),
      product: string().required(),
      status: string().oneOf(ENTITLEMENT_STATUSES).required(),
      paymentId: string().required(),
      createdAt: string().required(),
    }).required(),
  ).required(),
}).required();

const offerSchema = object({
  price: object({
    amount: number().min(0).required(),
    currency: string()
      .matches(/^[A-Z]{3}$/)
      .required(),
  })
    .nullable()
    .defined(),
}).required();

const checkoutSchema = object({
  checkoutUrl: string()
    .matches(/^https?:\/\//)
    .required(),
}).required();

export function createEntitlementApi(httpClient: HttpClient, origin: string): EntitlementApi {
  return {
    getEntitlements: (token) =>
      httpClient.requestJson(
        `${origin}/entitlements`,
        (body) => entitlementListSchema.validateSync(body, STRICT),
        { headers: getAuthorizationHeaders(token) },
      ),
    getProPrice: (regionCode) =>
      httpClient.requestJson(
        `${origin}/payments/offer`,
        (body) => offerSchema.validateSync(body, STRICT).price,
        { query: { regionCode: regionCode ?? '' } },
      ),
    createCheckout: (token, regionCode) =>
      httpClient.requestJson(
        `${origin}/payments/checkouts`,
        (body) => checkoutSchema.validateSync(body, STRICT).checkoutUrl,
        {
          method: 'POST',
          headers: getAuthorizationHeaders(token),
          body: { regionCode },
          timeoutMs: CHECKOUT_TIMEOUT_MS,
        },
      ),
  };
}
