/** Under `npm run dev`, each fake listens this many ports after the API. */
export const FAKE_PORT_OFFSETS = {
  inbox: 1,
  music: 2,
  weather: 3,
  languageModel: 4,
  store: 5,
  identity: 6,
};

export type FakeServiceName = keyof typeof FAKE_PORT_OFFSETS;
