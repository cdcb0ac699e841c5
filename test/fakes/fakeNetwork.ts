import { Emitter } from '@/core/Emitter';

export function createFakeNetwork() {
  const changes = new Emitter();
  const network = {
    isOnline: true,
    setOnline(isOnline: boolean) {
      network.isOnline = isOnline;
      changes.emit();
    },
    subscribe(listener: (isOnline: boolean) => void) {
      listener(network.isOnline);
      return changes.subscribe(() => listener(network.isOnline));
    },
  };
  return network;
}
