import { createStore } from 'zustand';
import type { PermissionKind, Permissions, PermissionStatus } from '@/services/permissions/permissions';
import type { FakeHealthSource } from './FakeHealthSource';

export class FakePermissions implements Permissions {
  /** The player's answer to each system prompt. */
  readonly store = createStore<{ answer: PermissionStatus }>(() => ({ answer: 'granted' }));
  readonly openedSettings: PermissionKind[] = [];
  private readonly statuses: Partial<Record<PermissionKind, PermissionStatus>> = {};

  constructor(private readonly health: FakeHealthSource) {}

  setAnswer(answer: PermissionStatus): void {
    this.store.setState({ answer });
    this.health.authorizationAnswer = answer;
  }

  async getStatus(kind: PermissionKind): Promise<PermissionStatus> {
    return kind === 'health' ? this.health.getAuthorizationStatus() : (this.statuses[kind] ?? 'undetermined');
  }

  async requestPermission(kind: PermissionKind): Promise<PermissionStatus> {
    if (kind === 'health') return this.health.requestAuthorization();
    const { answer } = this.store.getState();
    this.statuses[kind] = answer;
    return answer;
  }

  async openSystemSettings(kind: PermissionKind): Promise<void> {
    this.openedSettings.push(kind);
  }
}
