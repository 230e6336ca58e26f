import { errorSchema, type ErrorWord } from '@route-map/core';
import axios, { AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { offlineError, ServiceError } from '../errors';

export interface HttpCall extends AxiosRequestConfig {
  token?: string;
}

export interface Http {
  json<Reply>(call: HttpCall, schema: z.ZodType<Reply>): Promise<Reply>;
  /** For a call that is answered with 204. */
  empty(call: HttpCall): Promise<void>;
}

export const OWN_MAP_MESSAGE = 'This is your own map';

const MESSAGES: Partial<Record<ErrorWord, string>> = {
  code_not_found: 'Code not found',
  code_removed: 'This map was removed by its maker',
  own_map: OWN_MAP_MESSAGE,
  stale_version: 'Another device has uploaded this map since this one did.',
  not_owner:
    'This device no longer has the key that this map was shared with, so it cannot change that code.',
  map_deleted: 'This map’s code was withdrawn on another device. Upload again for a new code.',
};

/** Whatever is not our server's own refusal, such as a Wi-Fi sign-in page or a proxy's 502, is being offline. */
function toFailure({ data, headers, status }: AxiosResponse): ServiceError {
  const refusal = errorSchema.safeParse(data).data;
  if (!refusal || status === 503) return offlineError();
  return new ServiceError(refusal.error, MESSAGES[refusal.error] ?? refusal.message, {
    retryAfter: Number(headers['retry-after'] ?? 0) * 1000,
  });
}

export function createHttp(baseURL: string, timeout: number): Http {
  const client = axios.create({ baseURL, timeout, validateStatus: null });

  async function send({ token, ...call }: HttpCall): Promise<AxiosResponse> {
    const attempt = (): Promise<AxiosResponse> =>
      client.request({ ...call, headers: { ...call.headers, Authorization: token && `Bearer ${token}` } });
    try {
      return await attempt().catch((error: unknown) => {
        // Every call is safe to repeat, and a connection that broke is worth one more try. A slow one is not.
        if (axios.isAxiosError(error) && error.code !== AxiosError.ECONNABORTED) return attempt();
        throw error;
      });
    } catch (error) {
      if (axios.isCancel(error)) throw new ServiceError('cancelled', 'Cancelled');
      throw axios.isAxiosError(error) ? offlineError(error) : error;
    }
  }

  return {
    async json(call, schema) {
      const response = await send(call);
      const reply = schema.safeParse(response.data);
      if (response.status !== 200 || !reply.success) throw toFailure(response);
      return reply.data;
    },
    async empty(call) {
      const response = await send(call);
      if (response.status !== 204) throw toFailure(response);
    },
  };
}
