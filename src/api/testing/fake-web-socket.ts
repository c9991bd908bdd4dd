/** Stands in for the global `WebSocket`. The test plays the server. */
export class FakeWebSocket extends EventTarget {
  readonly sentFrames: unknown[] = [];
  readyState = 0;

  constructor(readonly url: string) {
    super();
  }

  send(frame: string): void {
    this.sentFrames.push(JSON.parse(frame));
  }

  close(): void {
    this.readyState = 3;
  }

  emit(type: 'open' | 'message' | 'close', fields: { data?: string; code?: number } = {}): void {
    this.readyState = type === 'close' ? 3 : 1;
    this.dispatchEvent(Object.assign(new Event(type), fields));
  }
}

/** Replaces the global `WebSocket`, and returns the sockets that are created from then on. */
export function installFakeWebSocket(): FakeWebSocket[] {
  const sockets: FakeWebSocket[] = [];

  class RecordedWebSocket extends FakeWebSocket {
    constructor(url: string) {
      super(url);
      sockets.push(this);
    }
  }

  Object.assign(globalThis, { WebSocket: RecordedWebSocket });

  return sockets;
}
