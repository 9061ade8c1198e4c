import {AxiosError} from 'axios';

import {http} from '../app/services/api/client';

const encode = value =>
  Buffer.from(JSON.stringify(value)).toString('base64url');

/** Tokens numbered `n`, good for `seconds`. */
export function aSession(n, {userId = 'marie', seconds = 900} = {}) {
  const iat = Math.floor(Date.now() / 1000);
  return {
    accessToken: `${encode({})}.${encode({n, iat, exp: iat + seconds})}.x`,
    refreshToken: `refresh-${n}`,
    user: {id: userId, displayName: userId, memberships: []},
  };
}

export const refusal = status => ({
  status,
  data: {code: 'refused', message: `Refused with ${status}`},
});

export const noSignal = config =>
  Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK', config));

/**
 * Answers the client's calls from a function, for faults and races that a real
 * server cannot be made to produce on cue. Returns the calls received.
 */
export function answerWith(answer) {
  const calls = [];
  http.defaults.adapter = async config => {
    calls.push(config);
    const response = {
      status: 200,
      headers: {},
      config,
      ...(await answer(config)),
    };
    if (!config.validateStatus(response.status)) {
      throw new AxiosError('Failed', 'ERR_BAD_REQUEST', config, {}, response);
    }
    return response;
  };
  return calls;
}
