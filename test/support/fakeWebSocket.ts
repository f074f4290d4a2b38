/**
 * The client's end of a WebSocket whose server a test plays. It carries Socket.IO's wire format,
 * in which 40 is a handshake, 41 a disconnect, 42 an event, 43 an ack and 44 a refusal.
 */
export class FakeWebSocket {
  readonly sentFrames: string[] = [];
  isClosed = false;
  onopen?: () => void;
  onclose?: () => void;
  onerror?: () => void;
  onmessage?: (event: { data: string }) => void;

  send(frame: string) {
    this.sentFrames.push(frame);
  }

  close() {
    this.isClosed = true;
  }

  async receiveFrame(prefix: string, payload?: unknown) {
    this.onmessage?.({ data: prefix + (JSON.stringify(payload) ?? '') });
    await jest.advanceTimersByTimeAsync(0);
  }

  async openTransport() {
    this.onopen?.();
    await this.receiveFrame('0', {
      sid: 'engine',
      upgrades: [],
      pingInterval: 1e6,
      pingTimeout: 1e6,
    });
  }

  async acceptHandshake() {
    await this.openTransport();
    await this.receiveFrame('40', { sid: 'socket' });
  }

  async refuseHandshake(errorCode: string) {
    await this.openTransport();
    await this.receiveFrame('44', { message: errorCode });
  }
}
