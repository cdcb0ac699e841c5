import { attempt } from 'es-toolkit';

import type { ApiError } from '../api/ApiError';
import { APP_LOCK_KEY } from '../appLock';
import { Emitter } from '../Emitter';
import type { Services } from '../services/services';
import { EncryptedStore } from '../storage/EncryptedStore';
import { type Member, openMember, type Session } from './member';

const SESSION_KEY = 'ritu.session';
const GUEST_SCOPE = 'guest';

export type SignOutReason = 'session_expired' | 'account_deleted';

export type AuthState =
  | { status: 'loading' }
  | { status: 'unreadable' }
  | { status: 'signedOut'; guestStorage: EncryptedStore; reason?: SignOutReason }
  | { status: 'signedIn'; guestStorage: EncryptedStore; member: Member };

/** Owns the session token and opens and closes the member's data with it. */
export class AuthController {
  readonly changes = new Emitter();
  private state: AuthState = { status: 'loading' };

  constructor(private readonly services: Services) {}

  getState = (): AuthState => this.state;

  /** Resumes the stored session. A storage error gives the `unreadable` state and changes nothing. */
  async restoreSession(): Promise<void> {
    // A failed deletion must not keep her from her data; the next start repeats it.
    attempt(() => this.deleteTemporaryFiles());
    try {
      const [guestStorage, storedSession] = await Promise.all([
        EncryptedStore.open(this.services, GUEST_SCOPE),
        this.services.secureStore.getItem(SESSION_KEY),
      ]);
      if (storedSession === null) this.setState({ status: 'signedOut', guestStorage });
      else await this.openSession(JSON.parse(storedSession), guestStorage);
    } catch {
      this.setState({ status: 'unreadable' });
    }
  }

  async signIn({ userId, token }: Session): Promise<void> {
    if (this.state.status !== 'signedOut') return;
    const { guestStorage } = this.state;
    await this.services.secureStore.setItem(SESSION_KEY, JSON.stringify({ userId, token }));
    await this.openSession({ userId, token }, guestStorage);
  }

  /** Ends the session and removes the member's records, caches, drafts, key and notifications. */
  async signOut(reason?: SignOutReason): Promise<void> {
    if (this.state.status !== 'signedIn') return;
    const { member, guestStorage } = this.state;
    member.close();
    await member.storage.destroy();
    this.deleteTemporaryFiles();
    await this.services.clipCache.deleteCachedMedia();
    await this.services.secureStore.removeItem(SESSION_KEY);
    await this.services.secureStore.removeItem(APP_LOCK_KEY);
    this.setState({ status: 'signedOut', guestStorage, reason });
    await this.services.notifier.cancelAll();
    // Revocation is best effort: without a connection, the token is gone and expires by itself.
    if (!reason) member.api.request('post', '/auth/sign-out').catch(() => undefined);
  }

  /** Clears the token but keeps the member's data, so her queue uploads when she signs in again. */
  private async expireSession(): Promise<void> {
    if (this.state.status !== 'signedIn') return;
    const { member, guestStorage } = this.state;
    member.close();
    this.setState({ status: 'signedOut', guestStorage, reason: 'session_expired' });
    await this.services.secureStore.removeItem(SESSION_KEY);
  }

  private async openSession(session: Session, guestStorage: EncryptedStore): Promise<void> {
    const member = await openMember(this.services, session, (error) =>
      this.handleUnauthorized(member, error),
    );
    this.setState({ status: 'signedIn', guestStorage, member });
  }

  private handleUnauthorized(member: Member, error: ApiError): void {
    if (this.state.status !== 'signedIn' || this.state.member !== member) return;
    const transition =
      error.code === 'account_deleted' ? this.signOut('account_deleted') : this.expireSession();
    transition.catch(() => this.setState({ status: 'unreadable' }));
  }

  /** Exports, reports and files picked for import are not encrypted. */
  private deleteTemporaryFiles(): void {
    this.services.fileSharer.deleteSharedFiles();
    this.services.filePicker.deletePickedFiles();
  }

  private setState(state: AuthState): void {
    this.state = state;
    this.changes.emit();
  }
}
