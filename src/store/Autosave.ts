import type { StoredValue } from '@/src/storage/storedValue';

import { showToast } from './toast';

/** `read`: the stored value is unread, which blocks writes. `write`: the last write failed. */
export type AutosaveFailure = 'read' | 'write';

interface AutosaveOptions<T> {
  record: StoredValue<T>;
  getValue(): T;
  /** Receives the stored value, once, when a read succeeds. */
  onRestore(value: T): void;
  /** Receives the cause after each failed attempt, and `null` after each successful write. */
  onFailureChange?(failure: AutosaveFailure | null): void;
  readFailureMessage: string;
  writeFailureMessage: string;
}

/** Keeps one stored record in step with an immutable value in memory, which stays authoritative. */
export class Autosave<T> {
  private readonly options: AutosaveOptions<T>;
  private timer: ReturnType<typeof setTimeout> | null = null;
  private hasRestored = false;
  private readonly reportedMessages = new Set<string>();
  private isStopped = false;

  constructor(options: AutosaveOptions<T>) {
    this.options = options;
  }

  async restoreValue(): Promise<void> {
    const { status, value } = await this.options.record.read();
    if (this.isStopped) {
      return;
    }
    if (status !== 'ok') {
      this.reportFailure(this.options.readFailureMessage);
    }
    if (status === 'failed') {
      this.options.onFailureChange?.('read');
    } else if (!this.hasRestored) {
      this.hasRestored = true;
      this.options.onRestore(value);
    }
  }

  /** Saves within `delayMs`. Changes in the meantime share that write. */
  scheduleSave(delayMs: number): void {
    this.timer ??= setTimeout(() => void this.saveValue(), delayMs);
  }

  /** Saves at once, in place of any scheduled save. */
  async saveValue(): Promise<void> {
    const { record, getValue, onFailureChange, writeFailureMessage } = this.options;
    this.cancelTimer();
    let status = await record.write(getValue());
    if (status === 'blocked') {
      // The record accepts no write until a read has succeeded.
      await this.restoreValue();
      if (this.isStopped) {
        return;
      }
      status = await record.write(getValue());
    }
    if (status === 'ok') {
      this.reportedMessages.clear();
      onFailureChange?.(null);
    } else {
      this.reportFailure(writeFailureMessage);
      onFailureChange?.(this.hasRestored ? 'write' : 'read');
    }
  }

  stop(): void {
    this.isStopped = true;
    this.cancelTimer();
  }

  /** Shows each message once per outage, not once per attempt. */
  private reportFailure(message: string): void {
    if (!this.reportedMessages.has(message)) {
      this.reportedMessages.add(message);
      showToast(message, { tone: 'error' });
    }
  }

  private cancelTimer(): void {
    if (this.timer !== null) {
      clearTimeout(this.timer);
      this.timer = null;
    }
  }
}
