import { createStore } from 'zustand/vanilla';
import { AppError } from '../domain/errors';
import type { ServiceContext } from './ServiceContext';

/** Tracks whether the user has refused the permission that saving needs. */
export class PermissionService {
  readonly state = createStore(() => ({ isDenied: false }));

  constructor(private readonly context: ServiceContext) {}

  /** Prompts if necessary, and rejects with `PERMISSION_DENIED` on refusal. */
  async requireAccess(): Promise<void> {
    const isGranted = await this.context.permissions.requestAccess();
    this.state.setState({ isDenied: !isGranted });
    if (!isGranted) {
      throw new AppError('PERMISSION_DENIED', 'Gallery access was refused');
    }
  }

  markDenied(): void {
    this.state.setState({ isDenied: true });
  }

  /** Clears a refusal that the user has since reversed in the OS settings. */
  async refreshAccess(): Promise<void> {
    if (await this.context.permissions.hasAccess()) {
      this.state.setState({ isDenied: false });
    }
  }

  async openSettings(): Promise<void> {
    await this.context.permissions.openSettings();
  }
}
