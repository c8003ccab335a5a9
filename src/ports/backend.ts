// What the app asks of its server. Accounts come apart, since they work before sign-in.
import type * as Api from '@porchnote/core/api';
import type { Attachment, Household, Invite, Role } from '@porchnote/core/model';

/** Every failed call rejects with this. Status 0 means that no answer came. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export interface Accounts {
  /** POST /auth/code */
  requestCode(email: string): Promise<void>;
  /** POST /auth/verify */
  verify(request: Api.VerifyRequest): Promise<Api.Session>;
  /** POST /auth/refresh */
  refresh(refreshToken: string): Promise<Api.Session>;
  /** POST /auth/sign-out */
  signOut(refreshToken: string): Promise<void>;
  /** POST /invites/preview */
  previewInvite(token: string): Promise<Api.InvitePreview>;
  /** POST /invites/decline */
  declineInvite(token: string): Promise<void>;
}

export interface PhotoUpload extends Pick<Attachment, 'id' | 'itemId' | 'noteId'> {
  jpeg: ArrayBuffer;
  onProgress?: (fraction: number) => void;
}

export interface LiveListener {
  onMessage(message: Api.LiveMessage): void;
  /** Called once. The server closes with 4401 when the token or its session is no longer good. */
  onClose(code: number): void;
}

export interface Credentials {
  accessToken(): string;
  /** Replaces a token that the server turned down. Calls at the same time share one refresh. */
  renew(rejected: string): Promise<void>;
}

/** The calls of a signed-in person. One that gets a 401 renews its token and tries once more. */
export interface Backend {
  /** GET /me */
  me(): Promise<Api.User>;
  /** PATCH /me */
  updateProfile(request: Api.ProfileRequest): Promise<Api.User>;
  /** PUT /me/password */
  setPassword(request: Api.PasswordRequest): Promise<Api.User>;
  /** PUT or DELETE /me/photo */
  setProfilePhoto(jpeg: ArrayBuffer | null): Promise<Api.User>;
  /** DELETE /me */
  deleteAccount(): Promise<void>;
  /** PUT /me/device */
  reportDevice(report: Api.DeviceReport): Promise<void>;

  /** POST /households */
  createHousehold(request: Api.HouseholdRequest): Promise<Household>;
  /** DELETE /households/:id */
  deleteHousehold(householdId: string): Promise<void>;
  /** PATCH /households/:id/members/:userId */
  changeRole(householdId: string, userId: string, role: Role): Promise<void>;
  /** DELETE /households/:id/members/:userId */
  removeMember(householdId: string, userId: string): Promise<void>;

  /** POST /invites */
  invite(request: Api.InviteRequest): Promise<Invite>;
  /** POST /invites/:id/resend */
  resendInvite(inviteId: string): Promise<Invite>;
  /** DELETE /invites/:id */
  revokeInvite(inviteId: string): Promise<void>;
  /** POST /invites/accept */
  acceptInvite(token: string): Promise<{ householdId: string }>;

  /** GET /sync */
  sync(query: Api.SyncQuery): Promise<Api.SyncPage>;
  /** POST /ops */
  sendOps(householdId: string, ops: Api.Op[]): Promise<Api.OpResult[]>;
  /** Opens /live, and returns what closes it. */
  listen(listener: LiveListener): () => void;
  /** The server's clock less the device's in ms, from `X-Server-Time`. Null before any reply. */
  clockOffset(): number | null;

  /** POST /items/:id/attachments?id=&noteId= */
  uploadPhoto(upload: PhotoUpload): Promise<Attachment>;
  /** GET /attachments/:id, the same with ?size=thumb, or a person's `photoUrl` */
  downloadPhoto(path: string): Promise<ArrayBuffer>;
}
