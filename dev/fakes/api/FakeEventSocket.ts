import type { ServerEvent } from '@/shared/api';

/** Stands in for the global `WebSocket`. A test plays the server's side of `GET /events`. */
export class FakeEventSocket {
  /** Every socket that the app has created, oldest first. */
  static instances: FakeEventSocket[] = [];

  static installGlobally(): void {
    FakeEventSocket.instances = [];
    Object.assign(globalThis, { WebSocket: FakeEventSocket });
  }

  readonly sentFrames: unknown[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(readonly url: string) {
    FakeEventSocket.instances.push(this);
  }

  send(frame: string): void {
    this.sentFrames.push(JSON.parse(frame));
  }

  close(code = 1000): void {
    this.isClosed = true;
    this.onclose?.({ code });
  }

  emitEvent(type: ServerEvent['type']): void {
    this.onmessage?.({ data: JSON.stringify({ type }) });
  }
}
