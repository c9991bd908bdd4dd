/** partysocket copies each message into a `MessageEvent`, a global that React Native lacks. */
export function installMessageEvent(): void {
  if ('MessageEvent' in globalThis) return;

  class MessageEvent extends Event {
    readonly data: unknown;

    constructor(type: string, { data }: { data?: unknown } = {}) {
      super(type);
      this.data = data;
    }
  }

  Object.assign(globalThis, { MessageEvent });
}
