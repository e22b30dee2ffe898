const listeners = new Set();

/** The Push fake, with `emit` for the dev panel. */
export const push = {
  register: async () => 'dev-push-token',
  onMessage(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
  emit: (message) => listeners.forEach((listener) => listener(message)),
};
