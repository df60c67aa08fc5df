import { randomUUID } from 'node:crypto';
import { newsRoutes } from '@rare/core/contract/news';
import { EMPTY_DRAFT } from '@rare/core/contract/news-content';
import { newsDeskRoutes as desk } from '@rare/core/contract/news-desk';
import { newsReviewRoutes } from '@rare/core/contract/news-review';
import { notificationRoutes } from '@rare/core/contract/notifications';
import { HOUR_MS } from '@rare/core/rules/local-time';
import { beforeEach, describe, expect, test } from 'vitest';
import { isoNow } from '../../context';
import { finishedNews } from '../../testing/news';
import { FABRY, POMPE, refusal, startTestApi } from '../../testing/test-api';

const api = await startTestApi();
const editor = await api.editor();
const colleague = await api.editor();
const member = await api.member();
await editor.call(desk.setEnabled, { params: { id: FABRY }, body: { newsEnabled: true } });

let params;
beforeEach(() => void (params = { id: randomUUID() }));

const save = (who, version, titleEn) =>
  who.call(desk.saveDraft, { params, body: { ...EMPTY_DRAFT, version, titleEn } });
const publish = (overrides = {}) =>
  editor.call(desk.publish, { params, body: finishedNews([FABRY], overrides) });
const read = () => api.guest.call(newsRoutes.get, { params });
const history = async () =>
  (await editor.call(desk.revisions, { params, query: {} })).items.map(
    ({ action, content }) => `${action} ${content.titleEn}`,
  );
const notifications = async (who = member) =>
  (await who.call(notificationRoutes.list, { query: {} })).items.filter(
    ({ targetId }) => targetId === params.id,
  );

test('of two editors saving at once one is refused, and a retry is not', async () => {
  await save(editor, 0, 'First');
  expect((await save(editor, 0, 'First')).version).toBe(1);
  const results = await Promise.allSettled([save(editor, 1, 'Mine'), save(colleague, 1, 'Theirs')]);
  expect(results.map((result) => result.reason?.code).sort()).toEqual(['news_conflict', undefined]);
  expect((await refusal(read())).status).toBe(404);
  expect((await refusal(save(member, 2, 'No'))).status).toBe(403);
});

test('one sitting’s saves are one revision, and another editor’s are kept apart', async () => {
  await save(editor, 0, 'a');
  await save(editor, 1, 'ab');
  await save(colleague, 2, 'abc');
  api.clock.advance(HOUR_MS);
  await save(colleague, 3, 'abcd');
  expect(await history()).toEqual(['saved abcd', 'saved abc', 'saved ab']);
});

test('publishing names everything that is missing or wrong', async () => {
  const body = { ...EMPTY_DRAFT, version: 0, titleKo: '제목', sourceDate: '2027-02-30' };
  const refused = editor.call(desk.publish, {
    params,
    body: { ...body, sourceLink: 'javascript:alert(1)' },
  });
  expect((await refusal(refused)).fields).toEqual({
    summaryKo: 'required',
    meaningKo: 'required',
    diseaseIds: 'too_few:1',
    sourceRegion: 'required',
    evidence: 'required',
    sourceName: 'required',
    sourceDate: 'source_date',
    sourceLink: 'link',
    reviewerCredential: 'required',
  });
  for (const [field, value] of [
    ['publishAt', isoNow(api.ctx, -1)],
    ['diseaseIds', [randomUUID()]],
    ['trialIds', [randomUUID()]],
  ]) {
    expect(Object.keys((await refusal(publish({ [field]: value }))).fields)).toEqual([field]);
  }
});

test('one language is enough, and publishing twice notifies once', async () => {
  const korean = { titleEn: '', summaryEn: '', meaningEn: '' };
  await Promise.all([publish(korean), publish(korean)]);
  await api.runTasks();
  expect((await read()).texts).toMatchObject({ en: null, ko: { title: '새 효소 치료 연구' } });
  expect(await notifications()).toMatchObject([{ link: `/news/${params.id}` }]);
});

test('a scheduled summary appears at its latest set time, once, with workers racing', async () => {
  await publish({ publishAt: isoNow(api.ctx, HOUR_MS) });
  await publish({ version: 1, publishAt: isoNow(api.ctx, 2 * HOUR_MS) });
  api.clock.advance(HOUR_MS);
  await api.runTasks();
  expect((await refusal(read())).status).toBe(404);

  api.clock.advance(HOUR_MS);
  await Promise.all([api.runTasks(), api.runTasks(), api.runTasks()]);
  expect((await read()).publishedAt).toBe(isoNow(api.ctx));
  expect(await notifications()).toHaveLength(1);
  expect((await history()).filter((line) => line.startsWith('published'))).toHaveLength(1);
});

test('a cancelled schedule publishes nothing, and its draft can be deleted', async () => {
  await publish({ publishAt: isoNow(api.ctx, HOUR_MS) });
  await editor.call(desk.unschedule, { params, body: { version: 1 } });
  api.clock.advance(HOUR_MS);
  await api.runTasks();
  expect((await editor.call(desk.get, { params })).status).toBe('draft');
  await editor.call(desk.deleteDraft, { params, body: { version: 2 } });
  expect((await refusal(editor.call(desk.get, { params }))).status).toBe(404);
});

test('a published summary changes only with a dated note', async () => {
  const { publishedAt } = await publish();
  const correct = (overrides) =>
    editor.call(desk.correct, {
      params,
      body: finishedNews([FABRY, POMPE], { version: 1, noteKo: '', noteEn: '', ...overrides }),
    });
  expect((await refusal(save(editor, 1, 'Quiet'))).code).toBe('news_wrong_status');
  expect((await refusal(publish({ version: 1 }))).code).toBe('news_wrong_status');
  expect((await refusal(correct({}))).fields).toHaveProperty('noteEn', 'one_language');

  api.clock.advance(HOUR_MS);
  await correct({ titleEn: 'Right', noteEn: 'The title was wrong.', sourceRegion: 'domestic' });
  expect(await read()).toMatchObject({
    publishedAt,
    texts: { en: { title: 'Right' } },
    corrections: [{ at: isoNow(api.ctx), en: 'The title was wrong.' }],
  });
  const { items } = await member.call(newsRoutes.list, { query: { sourceRegion: 'domestic' } });
  expect(items.map(({ id }) => id)).toEqual([params.id]);
  expect(await history()).toEqual(['corrected Right', 'published A new enzyme study']);
});

test.each([true, false])('a correction retitles its notifications (sent: %s)', async (sent) => {
  await publish();
  if (sent) await api.runTasks();
  const change = { version: 1, titleEn: 'Right', noteKo: '', noteEn: 'The title was wrong.' };
  await editor.call(desk.correct, { params, body: finishedNews([FABRY], change) });
  await api.runTasks();
  expect(await notifications()).toMatchObject([{ titleEn: 'Right' }]);
});

test('a retracted summary says so, without its text, and leaves lists and notifications', async () => {
  await publish();
  await api.runTasks();
  await member.call(newsRoutes.bookmark, { params, body: { bookmarked: true } });
  const body = { version: 1, noteKo: '', noteEn: 'The paper was withdrawn.' };
  await editor.call(desk.retract, { params, body });

  const summary = await read();
  expect(summary.retraction.en).toBe(body.noteEn);
  expect(JSON.stringify(summary)).not.toContain('Forty people');
  const { items } = await member.call(newsRoutes.list, { query: {} });
  expect(items.map(({ id }) => id)).not.toContain(params.id);
  expect(await notifications()).toEqual([]);
  const bookmarks = await member.call(newsRoutes.bookmarks, { query: {} });
  expect(bookmarks.items).toMatchObject([{ retraction: summary.retraction }]);
});

test('after a lost reply, another time or note is not taken for a retry', async () => {
  const publishAt = isoNow(api.ctx, HOUR_MS);
  await publish({ publishAt });
  expect((await publish({ publishAt })).version).toBe(1);
  const later = publish({ publishAt: isoNow(api.ctx, 2 * HOUR_MS) });
  expect((await refusal(later)).code).toBe('news_conflict');

  await publish({ version: 1 });
  for (const [route, version] of [
    [desk.correct, 2],
    [desk.retract, 3],
  ] as const) {
    const send = (noteEn) =>
      editor.call(route, { params, body: finishedNews([FABRY], { version, noteKo: '', noteEn }) });
    await send('Fifty.');
    expect((await send('Fifty.')).version).toBe(version + 1);
    expect((await refusal(send('Forty.'))).code).toBe('news_conflict');
  }
});

test('a date is published in one spelling, however it was typed', async () => {
  const refused = await refusal(publish({ sourceDate: '05/01/2027' }));
  expect(refused.fields).toEqual({ sourceDate: 'source_date' });
  await publish({ sourceDate: '2027.01.05' });
  expect((await read()).sourceDate).toBe('2027-01-05');
});

test('a fix to a scheduled summary goes out at its time, and a half-made one is refused', async () => {
  const fix = (overrides) =>
    editor.call(desk.saveDraft, { params, body: finishedNews([FABRY], overrides) });
  await publish({ publishAt: isoNow(api.ctx, HOUR_MS) });
  const fixed = await fix({ version: 1, summaryEn: 'Fifty.', sourceDate: '2027년 1월' });
  expect(fixed.status).toBe('scheduled');
  expect((await refusal(fix({ version: 2, summaryEn: '' }))).fields).toEqual({
    summaryEn: 'required',
  });
  api.clock.advance(HOUR_MS);
  await api.runTasks();
  expect(await read()).toMatchObject({
    texts: { en: { summary: 'Fifty.' } },
    sourceDate: '2027-01',
  });
});

test('the desk counts each reader and bookmark once', async () => {
  await publish();
  for (const who of [member, member, colleague])
    await who.call(newsRoutes.markRead, { params, body: { version: 1 } });
  await member.call(newsRoutes.bookmark, { params, body: { bookmarked: true } });
  const { items } = await editor.call(desk.list, { query: { status: 'published', limit: 100 } });
  expect(items.find(({ id }) => id === params.id)).toMatchObject({ reads: 2, bookmarks: 1 });
});

describe('review', () => {
  const write = (who, overrides = {}) =>
    who.call(desk.saveDraft, { params, body: finishedNews([FABRY], overrides) });
  const step = (who, action, more = {}) =>
    who.call(newsReviewRoutes.addStep, { params, body: { action, ...more } });
  const ask = () => step(editor, 'requested', { reviewerId: colleague.id });
  const standing = async () => (await editor.call(desk.get, { params })).review;
  const events = async (who) => (await notifications(who)).map(({ event }) => event).sort();
  const isWaiting = async () =>
    (await colleague.call(desk.list, { query: { status: 'in_review' } })).items.some(
      ({ id }) => id === params.id,
    );

  test('a colleague asks for changes, then approves, and the approval outlasts publishing', async () => {
    await write(editor);
    await ask();
    await step(editor, 'commented', { note: 'See table 2.' });
    expect(await isWaiting()).toBe(true);
    expect(await events(colleague)).toEqual(['newsReviewCommented', 'newsReviewRequested']);
    await step(colleague, 'returned', { note: 'Fifty, not forty.' });
    expect(await isWaiting()).toBe(false);
    expect(await events(colleague)).toEqual(['newsReviewCommented']);

    const fixed = { summaryEn: 'Fifty.', sourceDate: '2027.1.5' };
    await write(editor, { ...fixed, version: 1 });
    await ask();
    const approval = { id: randomUUID(), version: 2 };
    await Promise.all([1, 2].map(() => step(colleague, 'approved', approval)));
    expect(await events(editor)).toEqual(['newsApproved', 'newsReturned']);
    const { review } = await publish({ ...fixed, version: 2 });
    expect(review).toMatchObject({ state: 'approved', editorId: colleague.id });
    const { items } = await editor.call(newsReviewRoutes.steps, { params, query: {} });
    expect(items.map(({ action }) => action).join()).toBe(
      'approved,requested,returned,commented,requested',
    );
    expect(JSON.stringify(await read())).not.toMatch(/table 2|not forty/);
  });

  test('an approval holds only for the text that was read', async () => {
    await write(editor);
    await ask();
    await write(editor, { version: 1, summaryEn: 'Fifty.' });
    expect((await refusal(step(colleague, 'approved', { version: 1 }))).code).toBe('news_conflict');
    await step(colleague, 'approved', { version: 2 });
    await write(editor, { version: 2, summaryEn: 'Sixty.' });
    expect((await standing()).state).toBe('changed');
    await write(editor, { version: 3, summaryEn: 'Fifty.' });
    expect((await standing()).state).toBe('approved');
  });

  test('only an editor is asked, and nobody decides on their own request or a cancelled one', async () => {
    await write(editor);
    for (const reviewerId of [member.id, editor.id]) {
      const { fields } = await refusal(step(editor, 'requested', { reviewerId }));
      expect(fields).toEqual({ reviewerId: 'not_a_colleague' });
    }
    await ask();
    expect((await refusal(step(editor, 'approved'))).code).toBe('own_review');
    expect((await refusal(step(colleague, 'returned'))).fields).toEqual({ note: 'required' });
    await step(editor, 'cancelled');
    expect((await refusal(step(colleague, 'approved'))).code).toBe('news_wrong_status');
    expect(await standing()).toBeNull();
  });

  test.each([
    ['publishing', () => publish({ version: 1 })],
    ['deleting', () => editor.call(desk.deleteDraft, { params, body: { version: 1 } })],
  ])('%s does not wait for a review, and takes its request back', async (_name, end) => {
    await write(editor);
    await ask();
    await end();
    expect(await isWaiting()).toBe(false);
    expect(await events(colleague)).toEqual([]);
  });

  test('each editor’s own credential is remembered', async () => {
    const newcomer = await api.editor();
    await write(editor, { reviewerCredential: 'Neurologist' });
    await write(newcomer, { version: 1, reviewerCredential: 'Neurologist', titleEn: 'Tidied' });
    const team = await editor.call(newsReviewRoutes.team);
    expect(team.credential).toBe('Neurologist');
    expect(team.colleagues.map(({ id }) => id).sort()).toEqual([colleague.id, newcomer.id].sort());
    expect((await newcomer.call(newsReviewRoutes.team)).credential).toBe('');
  });
});

test('news for all diseases reaches those that have news, now or later, and no other', async () => {
  const setEnabled = (id, newsEnabled) =>
    editor.call(desk.setEnabled, { params: { id }, body: { newsEnabled } });
  const pompeMember = await api.member({ diseaseIds: [POMPE] });
  const isListed = async (query) =>
    (await api.guest.call(newsRoutes.list, { query })).items.filter(({ id }) => id === params.id)
      .length;
  api.clock.advance(HOUR_MS);
  await publish({ diseaseIds: [], allDiseases: true, titleEn: 'Copayment falls' });
  await api.runTasks();
  await member.call(newsRoutes.bookmark, { params, body: { bookmarked: true } });
  expect(await notifications()).toHaveLength(1);
  expect(await notifications(pompeMember)).toEqual([]);
  for (const q of [undefined, 'copayment']) {
    expect(await isListed({ q, diseaseId: FABRY })).toBe(1);
    expect(await isListed({ q, diseaseId: POMPE })).toBe(0);
    expect(await isListed({ q, sourceRegion: 'domestic' })).toBe(0);
  }

  await setEnabled(POMPE, true);
  expect(await isListed({ diseaseId: POMPE })).toBe(1);
  expect(await isListed({ sourceRegion: 'international' })).toBe(1);
  const [latest] = (await member.call(newsRoutes.bookmarks, { query: {} })).items;
  expect(latest).toMatchObject({ id: params.id, allDiseases: true });

  for (const id of [FABRY, POMPE]) await setEnabled(id, false);
  expect((await refusal(read())).status).toBe(404);
  expect(await notifications()).toEqual([]);
  await setEnabled(FABRY, true);
});
