import { associationRequestRoutes, associationRoutes } from '@rare/core/contract/associations';
import { membershipRoutes } from '@rare/core/contract/memberships';
import { noticeRoutes } from '@rare/core/contract/notices';
import { applicationRoutes } from '@rare/core/contract/applications';
import { programmeRoutes } from '@rare/core/contract/programmes';
import type { Route } from '@rare/core/contract/route';
import { surveyRoutes } from '@rare/core/contract/surveys';
import { expect, test } from 'vitest';
import { at, pageInput, scenesOn } from '../../testing/association-scenes';
import { refusal, startTestApi } from '../../testing/test-api';

const api = await startTestApi();
const scenes = scenesOn(api);

const theirs = await scenes.association();
const outsider = await scenes.association();
const member = await theirs.member();
const survey = await theirs.survey();
const programme = await theirs.programme();
const noticeBody = { title: 'Meeting', body: 'Text', campaign: true };
const notice = await theirs.manager.call(noticeRoutes.publish, {
  ...at(theirs.id),
  body: noticeBody,
});
const form = { formText: 'Private circumstances', consent: true as const };
const application = await member.call(applicationRoutes.apply, { ...at(programme.id), body: form });
const { memberId } = await theirs.membershipOf(member);

const IDS = {
  associations: theirs.id,
  'association-requests': theirs.id,
  notices: notice.id,
  surveys: survey.id,
  programmes: programme.id,
  applications: application.id,
};

/** Valid on every route, so that each refusal is about access. Schemas drop what they do not name. */
const body = {
  ...pageInput(),
  ...scenes.surveyInput(),
  ...scenes.programmeInput(),
  ...noticeBody,
  ...form,
  role: 'manager',
  status: 'accepted',
  supported: true,
  reason: 'No.',
  answers: { pain: 'yes' },
};

const OPEN_TO_ALL: Route[] = [
  associationRoutes.get,
  membershipRoutes.join,
  membershipRoutes.leave,
  noticeRoutes.list,
  noticeRoutes.host,
  noticeRoutes.withdrawSupport,
  surveyRoutes.list,
  surveyRoutes.get,
  programmeRoutes.list,
  programmeRoutes.get,
];
const OPEN_TO_MEMBERS: Route[] = [
  noticeRoutes.get,
  noticeRoutes.support,
  surveyRoutes.respond,
  applicationRoutes.apply,
];

const guarded = [
  associationRoutes,
  associationRequestRoutes,
  membershipRoutes,
  noticeRoutes,
  surveyRoutes,
  programmeRoutes,
  applicationRoutes,
]
  .flatMap((group): Route[] => Object.values(group))
  .filter((route) => route.params && !OPEN_TO_ALL.includes(route));

test.each(guarded)('$method $path refuses another association’s manager', async (route) => {
  const input = { params: { id: IDS[route.path.split('/')[1]], memberId }, body };
  const callers = [outsider.manager];
  if (route.access !== 'editor') callers.push(theirs.editor);
  if (!OPEN_TO_MEMBERS.includes(route)) callers.push(await theirs.member());
  for (const caller of callers) {
    expect((await refusal(caller.call(route, input))).status).toBeOneOf([403, 404]);
  }
});

test('the routes that are open to all hold nothing for members or managers', async () => {
  const { call } = outsider.manager;
  const draft = await theirs.manager.call(surveyRoutes.create, { ...at(theirs.id), body });
  const listed = { ...at(theirs.id), query: {} };
  expect((await call(noticeRoutes.list, listed)).items).toEqual([]);
  expect((await call(surveyRoutes.list, listed)).items).toMatchObject([{ id: survey.id }]);
  expect((await refusal(call(surveyRoutes.get, at(draft.id)))).status).toBe(404);
  expect(await call(surveyRoutes.get, at(survey.id))).toMatchObject({
    questions: [],
    managing: null,
  });
  expect(await call(programmeRoutes.get, at(programme.id))).toMatchObject({
    myApplication: null,
    applicationCount: null,
  });
});

test('a manager cannot reach another association’s things through their own', async () => {
  const { call } = outsider.manager;
  const own = (change) => ({ params: { id: outsider.id, memberId }, body: { ...body, ...change } });
  for (const [route, change, status] of [
    [membershipRoutes.change, { role: 'removed' }, 404],
    [noticeRoutes.publish, { id: notice.id }, 409],
    [surveyRoutes.create, { id: survey.id }, 409],
    [surveyRoutes.create, { repeats: survey.id }, 400],
    [programmeRoutes.publish, { id: programme.id }, 409],
  ] as const) {
    expect((await refusal(call(route, own(change)))).status).toBe(status);
  }
});
