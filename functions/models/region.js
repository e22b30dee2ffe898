// Callables default to Iowa on both the client and the server; the players are in Japan.
export const FUNCTIONS_REGION = 'asia-northeast1';
