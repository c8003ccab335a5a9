// Requests to the server. Every failure becomes an ApiError, and every reply tells the time.
import type { Problem } from '@porchnote/core/api';
import { create, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { ApiError } from '../../ports/backend';
import type { Clock } from '../../ports/device';
import { parseJson } from '../../store/shelf';

const TIMEOUT_MS = 30_000;

function failureOf({ status, data, config }: AxiosResponse): ApiError {
  const isBytes = config.responseType === 'arraybuffer';
  const body = isBytes ? parseJson(new TextDecoder().decode(data)) : data;
  const problem = (body as { error?: Partial<Problem> } | undefined)?.error;
  if (problem?.code && problem.message) return new ApiError(status, problem.code, problem.message);
  // A proxy or a hotel's login page answered. Its 403 or 404 is no verdict on anyone's work.
  return new ApiError(status === 413 ? 413 : 502, 'unexpected_reply', '');
}

export class Http {
  /** The server's clock less the device's, in ms. */
  clockOffset: number | null = null;
  private readonly axios;

  constructor(
    readonly serverUrl: string,
    private readonly clock: Clock,
  ) {
    this.axios = create({
      baseURL: serverUrl,
      timeout: TIMEOUT_MS,
      validateStatus: null,
      allowAbsoluteUrls: false,
    });
  }

  async request<T>(config: AxiosRequestConfig): Promise<T> {
    const sentAt = this.clock.now();
    const response = await this.axios.request<T>(config).catch((error: Error) => {
      throw new ApiError(0, 'no_answer', error.message);
    });
    // A photo may come from the device's HTTP cache, with the time at which it was first fetched.
    if (config.responseType !== 'arraybuffer') {
      this.learnTime(Date.parse(response.headers['x-server-time']), sentAt);
    }
    const isPage = String(response.headers['content-type']).startsWith('text/html');
    if (response.status >= 300 || isPage) throw failureOf(response);
    return response.data;
  }

  /**
   * The server read its clock at some moment between our sending and our receiving. The offset
   * moves only as far as it must to agree with that, so a slow reply cannot spoil a good one.
   */
  private learnTime(serverTime: number, sentAt: number): void {
    if (Number.isNaN(serverTime)) return;
    const [least, most] = [serverTime - this.clock.now(), serverTime - sentAt];
    this.clockOffset = Math.min(most, Math.max(least, this.clockOffset ?? 0));
  }
}
