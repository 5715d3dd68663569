import axios, { AxiosError } from 'axios';

/** What a handler gives to leave its request unanswered. */
export const NO_ANSWER = Symbol('no answer');

/** What a handler gives to refuse its request. */
export const refusal = (status, message, code = 'refused') => ({ status, error: { code, message } });

/**
 * Answers the requests of every API client made from now on.
 * @param {Record<string, (request: { body: any, params: any, token?: string }) => unknown>} handlers By `GET /me`.
 *   A read that has none gets an empty list.
 * @returns {string[]} The requests made so far.
 */
export function answerRequests(handlers) {
  const made = [];
  const all = { 'GET /health': () => ({ status: 'ok' }), ...handlers };

  axios.defaults.adapter = async (config) => {
    const request = `${config.method.toUpperCase()} ${config.url.replace(/^https?:\/\/[^/]+/, '')}`;
    made.push(request);
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const token = config.headers.get('Authorization')?.replace('Bearer ', '');
    const data = all[request] ? await all[request]({ body, params: config.params, token }) : { items: [] };

    if (data === NO_ANSWER) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const response = { data, status: data?.error ? data.status : 200, headers: {}, config };
    if (data?.error) throw new AxiosError(data.error.message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    return response;
  };

  return made;
}
