export const PROJECT_ID = 'demo-sabacho';

const SERVERS = [
  'app',
  'auth',
  'firestore',
  'functions',
  'sites',
  'hub',
  'logging',
  'firestoreSocket',
  'eventarc',
  'tasks',
];

/** Ten ports in a row, so the dev entry finds every server from the address that served it. */
export const portsFrom = (first) =>
  Object.fromEntries(SERVERS.map((server, index) => [server, Number(first) + index]));
