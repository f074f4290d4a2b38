import type { RealtimeClient, RealtimeListeners } from '@/services/realtime/realtimeClient';

/** A RealtimeClient whose events a test emits. By default, no message goes over its socket. */
export function createFakeRealtimeClient() {
  const connections = new Set<RealtimeListeners>();

  return {
    openConnection(listeners: RealtimeListeners) {
      connections.add(listeners);
      return () => void connections.delete(listeners);
    },
    sendMessage: jest.mocked<RealtimeClient['sendMessage']>(jest.fn().mockResolvedValue(null)),
    getConnectionCount: () => connections.size,
    emitEvent<Name extends keyof RealtimeListeners>(
      name: Name,
      ...payload: Parameters<RealtimeListeners[Name]>
    ) {
      for (const listeners of connections) Reflect.apply(listeners[name], undefined, payload);
    },
  };
}
