// The Accounts and Backend ports, over HTTP and a WebSocket.
import type { LiveMessage, OpResult, SyncPage, SyncQuery } from '@porchnote/core/api';
import type { AxiosRequestConfig } from 'axios';

import type { Ports } from '../../ports';
import { ApiError } from '../../ports/backend';
import type { Accounts, Backend, Credentials, LiveListener } from '../../ports/backend';
import type { Clock, Stop } from '../../ports/device';
import { Http } from './http';

/** Timeouts cover the whole transfer, which takes minutes for 500 kB on a poor connection. */
const LARGE_TRANSFER_TIMEOUT_MS = 120_000;
const JPEG_BODY = { headers: { 'Content-Type': 'image/jpeg' }, timeout: LARGE_TRANSFER_TIMEOUT_MS };

function accountsOver(http: Http): Accounts {
  const post = <T>(url: string, data: unknown): Promise<T> =>
    http.request({ method: 'POST', url, data });
  return {
    requestCode: (email) => post('/auth/code', { email }),
    verify: (request) => post('/auth/verify', request),
    refresh: (refreshToken) => post('/auth/refresh', { refreshToken }),
    signOut: (refreshToken) => post('/auth/sign-out', { refreshToken }),
    previewInvite: (token) => post('/invites/preview', { token }),
    declineInvite: (token) => post('/invites/decline', { token }),
  };
}

function listen(serverUrl: string, credentials: Credentials, listener: LiveListener): Stop {
  const socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/live`);
  socket.onopen = () =>
    socket.send(JSON.stringify({ type: 'auth', accessToken: credentials.accessToken() }));
  socket.onmessage = ({ data }) => listener.onMessage(JSON.parse(data) as LiveMessage);
  socket.onclose = ({ code }) => listener.onClose(code);
  // Every error is followed by a close.
  socket.onerror = () => undefined;
  return () => {
    // Browsers log a warning for a socket that is closed while it still connects.
    if (socket.readyState === WebSocket.CONNECTING) socket.onopen = () => socket.close();
    else socket.close();
  };
}

function backendOver(http: Http, credentials: Credentials): Backend {
  async function call<T>(
    method: string,
    url: string,
    data?: unknown,
    { headers, ...config }: AxiosRequestConfig = {},
  ): Promise<T> {
    const attempt = (token: string): Promise<T> =>
      http.request({
        ...config,
        method,
        url,
        data,
        headers: { ...headers, Authorization: `Bearer ${token}` },
      });
    const token = credentials.accessToken();
    try {
      return await attempt(token);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== 401) throw error;
      await credentials.renew(token);
      return attempt(credentials.accessToken());
    }
  }

  let previousSyncFailed = false;
  /** An incremental page is usually small, so it gets the long timeout only on a retry. */
  async function fetchSyncPage(params: SyncQuery): Promise<SyncPage> {
    const mayBeLarge = !params.since || params.page || previousSyncFailed;
    const config = mayBeLarge ? { params, timeout: LARGE_TRANSFER_TIMEOUT_MS } : { params };
    try {
      const page = await call<SyncPage>('GET', '/sync', undefined, config);
      previousSyncFailed = false;
      return page;
    } catch (error) {
      previousSyncFailed = true;
      throw error;
    }
  }

  return {
    me: () => call('GET', '/me'),
    updateProfile: (request) => call('PATCH', '/me', request),
    setPassword: (request) => call('PUT', '/me/password', request),
    setProfilePhoto: (jpeg) =>
      jpeg ? call('PUT', '/me/photo', jpeg, JPEG_BODY) : call('DELETE', '/me/photo'),
    deleteAccount: () => call('DELETE', '/me'),
    reportDevice: (report) => call('PUT', '/me/device', report),

    createHousehold: (request) => call('POST', '/households', request),
    deleteHousehold: (id) => call('DELETE', `/households/${id}`),
    changeRole: (id, userId, role) =>
      call('PATCH', `/households/${id}/members/${userId}`, { role }),
    removeMember: (id, userId) => call('DELETE', `/households/${id}/members/${userId}`),

    invite: (request) => call('POST', '/invites', request),
    resendInvite: (id) => call('POST', `/invites/${id}/resend`),
    revokeInvite: (id) => call('DELETE', `/invites/${id}`),
    acceptInvite: (token) => call('POST', '/invites/accept', { token }),

    sync: fetchSyncPage,
    sendOps: async (householdId, ops) =>
      (await call<{ results: OpResult[] }>('POST', '/ops', { householdId, ops })).results,
    listen: (listener) => listen(http.serverUrl, credentials, listener),
    clockOffset: () => http.clockOffset,

    uploadPhoto: ({ id, itemId, noteId, jpeg, onProgress }) =>
      call('POST', `/items/${itemId}/attachments`, jpeg, {
        ...JPEG_BODY,
        params: { id, noteId },
        onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
      }),
    downloadPhoto: (path) =>
      call('GET', path, undefined, {
        responseType: 'arraybuffer',
        timeout: LARGE_TRANSFER_TIMEOUT_MS,
      }),
  };
}

export function serverPorts(
  serverUrl: string,
  clock: Clock,
): Pick<Ports, 'accounts' | 'backendFor'> {
  const http = new Http(serverUrl, clock);
  return {
    accounts: accountsOver(http),
    backendFor: (credentials) => backendOver(http, credentials),
  };
}
