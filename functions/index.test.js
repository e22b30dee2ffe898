import { expect, test, vi } from 'vitest';
import { fetchNews } from './index.js';
import { runNewsJob } from './news/job.js';

vi.mock('firebase-functions/logger');
vi.mock('./news/job.js', () => ({ runNewsJob: vi.fn() }));

// The emulator ignores schedules, so no other test enters this function.
test("fetchNews runs the news job on the project's database", async () => {
  await fetchNews.run({});
  expect(runNewsJob.mock.calls.map(([{ db }]) => db.databaseId)).toEqual(['(default)']);
});
