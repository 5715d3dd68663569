/**
 * Sends a text to an E.164 number. `send` rejects when the gateway did not accept it.
 * @typedef {{ send: (sms: { to: string, text: string }) => Promise<void> }} Sms
 */

const FORM = { type: 'application/x-www-form-urlencoded', encode: encodeURIComponent };
const JSON_BODY = { type: 'application/json', encode: (value) => JSON.stringify(value).slice(1, -1) };

const fill = (template, sms, { encode }) => template.replace(/\{(to|text)\}/g, (_slot, name) => encode(sms[name]));

/**
 * Talks to any HTTP gateway whose address or body template holds `{to}` and `{text}`.
 * @returns {Sms | undefined} Nothing when no gateway is set, which turns phone sign-in off.
 */
export function createHttpSms(settings) {
  const { SMS_GATEWAY_URL: url, SMS_GATEWAY_TEMPLATE: template, SMS_GATEWAY_AUTHORIZATION: authorization } = settings;
  if (!url) return undefined;
  const format = /^\s*(\{\s*"|\[)/.test(template) ? JSON_BODY : FORM;

  return {
    async send(sms) {
      const response = await fetch(fill(url, sms, FORM), {
        method: settings.SMS_GATEWAY_METHOD ?? (template ? 'POST' : 'GET'),
        headers: { ...(authorization && { authorization }), ...(template && { 'content-type': format.type }) },
        body: template && fill(template, sms, format),
        signal: AbortSignal.timeout(8000),
      });
      await response.body?.cancel();
      if (!response.ok) throw Object.assign(new Error('The SMS gateway refused'), { code: response.status });
    },
  };
}
