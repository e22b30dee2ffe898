import { HOUR_MS } from '@sabacho/functions/models/time.js';
import { recount } from '@sabacho/functions/models/totals.js';
import { act, screen, userEvent } from '@testing-library/react-native';
import { PLAYER_ROUTES, PUBLIC_ROUTES, TABS } from './navigation/routes.js';
import { renderApp } from './tests/phone/renderApp.js';

jest.useFakeTimers();

// Everything has the same id, so that it fits any route's parameter.
const id = 'one';
const games = [{ id, result: 'loss', kills: 1, deaths: 2, mode: 'flag', equipmentId: id }];
const profile = {
  id,
  displayName: 'Wren',
  bio: '',
  regions: ['13'],
  styleTags: [],
  abilities: { stamina: 3 },
};
const equipment = [
  {
    id,
    category: 'gun',
    name: 'M4A1',
    note: '',
    gunId: id,
    main: true,
    chrono: { bbWeightG: 0.2, velocityMps: 97 },
  },
];
const article = {
  id,
  sourceId: id,
  title: 'Gas test',
  url: 'https://news.example/1',
  summary: '',
  publishedAt: 1,
  arrivedAt: 1,
};
const day = {
  id,
  fieldId: id,
  fieldName: 'Cedar Ridge',
  prefecture: '12',
  note: '',
  checkedInAt: Date.now() - HOUR_MS,
  totals: recount(games),
};

const cached = [
  [['fields'], { rows: [{ id, name: 'Cedar Ridge', prefecture: '12', lat: 35, lng: 140 }] }],
  [['guns'], { rows: [{ id, makerId: id, model: 'M4A1', type: 'rifle', power: 'electric' }] }],
  [['articles'], { articles: [article], cursor: 1, hasOlder: false }],
  [['savedArticles', 'me'], [article]],
  [['newsWords', 'me'], { follow: [], mute: ['sale'] }],
  [['profile', 'me'], { ...profile, id: 'me' }],
  [['equipment', 'me'], equipment],
  [['history', 'me'], { checkIns: [day], cursor: 1 }],
  [['games', 'me', id], games],
  [
    ['connections', 'me'],
    { comrades: [id], incoming: [], outgoing: [], teammates: [], blocked: [id] },
  ],
  [['player', id], profile],
  [['playerEquipment', id], equipment],
  [['relation', 'me', id], { liked: false, teammate: false, blocked: false, comrade: null }],
];

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function open(path, queries = cached) {
  const services = await renderApp({ uid: 'me', path, cached: queries });
  await screen.findAllByRole(/heading|button/);
  await settle();
  return services;
}

// A browser shows such text, such as the '' of `note && <Note />`. A phone crashes on it.
const textOutsideText = (node) =>
  (node.children ?? []).flatMap((child) => {
    if (typeof child !== 'string') return textOutsideText(child);
    return node.type === 'Text' ? [] : [child];
  });

test.each(Object.entries({ ...TABS, ...PUBLIC_ROUTES, ...PLAYER_ROUTES }))(
  'a link opens %s',
  async (_name, route) => {
    const { crashReporter } = await open(route.path.replace(/:\w+/, id));
    expect(screen.UNSAFE_queryByType(route.screen)).not.toBeNull();
    expect(textOutsideText({ children: [screen.toJSON()].flat() })).toEqual([]);
    expect(crashReporter.capture).not.toHaveBeenCalled();
  },
);

test('three taps store a game, with a buzz, and offline it is listed as unsent', async () => {
  const { drafts, haptics } = await open(`days/${id}`);
  const buzz = jest.spyOn(haptics, 'success');
  await userEvent.press(screen.getByRole('radio', { name: 'Kills 3' }));
  await userEvent.press(screen.getByRole('radio', { name: 'Deaths 1' }));
  // With no layout every press lands on one spot, and would pass for a double tap.
  await settle();
  await userEvent.press(screen.getByRole('button', { name: 'Win' }));
  await settle();

  expect(screen.getByText('Unsent')).toBeOnTheScreen();
  expect(screen.getByText('Offline — try again')).toBeOnTheScreen();
  expect(buzz).toHaveBeenCalledTimes(1);
  expect(await drafts.list('me')).toMatchObject([
    { game: { result: 'win', kills: 3, deaths: 1, equipmentId: id } },
  ]);
});

test('a crash is reported, and Retry recovers from the list that caused it', async () => {
  const reactLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { crashReporter } = await open('fields', [[['fields'], { rows: [null] }]]);
  expect(crashReporter.capture).toHaveBeenCalledWith(expect.any(TypeError), expect.anything());
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByRole('heading', { name: 'Fields' })).toBeOnTheScreen();
  reactLog.mockRestore();
});
