import { createRequire } from 'node:module';
import { importKind } from '@rare/core/contract/imports';
import { RECORD_FORMAT } from '@rare/core/contract/records/kinds';
import { demoApi, type Part } from '../support/demo';
import type { Server } from '../support/server';

// The app's package is CommonJS to Node.
const { SCREENS } = createRequire(import.meta.url)('../../apps/mobile/navigation/screens/index.ts');

export type Visitor = Part | 'guest';

export const TAB_PATHS = ['/', '/records', '/community', '/content', '/associations', '/trials'];

const FOR_GUESTS = ['SignIn', 'Reset', 'ConfirmEmail', 'JoinAssociation', 'NotFound', 'Help'];
const FOR_MANAGERS = [
  ...['EditAssociation', 'AssociationMembers', 'InviteToAssociation', 'NewNotice', 'EditNotice'],
  ...['JoinRules', 'JoinRequests'],
  ...['NewSurvey', 'EditSurvey', 'CopySurvey', 'SurveyResults'],
  ...['NewProgramme', 'EditProgramme', 'ReviewApplications'],
];

/** The tabs, and the views of a screen that its plain path does not show. */
const MORE: Record<Visitor, string[]> = {
  guest: ['/', '/community', '/associations'],
  member: [
    ...TAB_PATHS,
    '/records?view=visits',
    '/records?view=symptoms',
    '/community?kind=peer',
    '/community?board=shared',
  ],
  manager: [
    ...['/', '/records', '/records?view=visits', '/records?view=symptoms'],
    ...['/associations/:associationId?view=surveys', '/surveys/:surveyId'],
  ],
  caregiver: ['/', '/records', '/people', '/doses', '/my-applications'],
  editor: [
    '/console/news?view=inbox',
    '/console/news?view=diseases',
    '/console/news/:newsId?view=review',
  ],
};

/** A sheet or a refused form of each kind, and the button that leads to it. */
const PRESSES: [path: string, button: RegExp, visitor?: Visitor][] = [
  ['/', /라미프릴/],
  ['/trials', /^(Disease|질환):/],
  ['/settings', /^(Sign out|로그아웃)$/],
  ['/people', /^(Add a person|가족 추가)$/],
  ['/posts/:postId', /^(Post options|글 메뉴)$/],
  ['/posts/:postId', /^(Write an answer|답변 쓰기)$/],
  ['/medications/:medicationId', /^(Refill|약 채우기)/],
  ['/medications/new', /^(Save|저장)$/],
  ['/symptoms/log', /^(Treated with…|사용한 약)$/],
  ['/medications/new', /^(Add another medicine|같은 처방의 약 추가)$/],
  ['/', /^Start timer|시간 재기$/, 'caregiver'],
];

/** A value from the demo for each path parameter, or for one screen's as `Screen.parameter`. */
async function sampleParams(server: Server): Promise<Record<string, string>> {
  const member = await demoApi(server, 'member');
  const manager = await demoApi(server, 'manager');
  const first = async (path: string, test = (_item) => true) =>
    (await member(path)).items.find(test).id;
  const record = (kind: string, test = (_body) => true) =>
    first(
      `/records/pull?format=${RECORD_FORMAT}&limit=500`,
      (r) => r.kind === kind && test(r.body),
    );

  const [diseaseId] = (await member('/me')).diseaseIds;
  const associationId = await first(`/associations?diseaseIds=${diseaseId}`, ({ name }) =>
    name.includes('파브리'),
  );
  const association = `/associations/${associationId}`;
  const surveyId = await first(`${association}/surveys`, ({ round }) => round === 3);
  const { title, purpose, questions, opensAt, closesAt } = await manager(`/surveys/${surveyId}`);
  const draft = await manager(`${association}/surveys`, {
    title,
    purpose,
    questions,
    opensAt,
    closesAt,
  });
  const answered = await manager(`${association}/surveys`, {
    title,
    purpose,
    questions,
    opensAt,
    closesAt,
  });
  await manager(`/surveys/${answered.id}/publish`, {});
  const answers = { travel: 'near', energy: 3 };
  await member(`/surveys/${answered.id}/responses`, { answers });

  return {
    token: 'expired',
    guideId: 'reminders',
    kind: importKind.options[0],
    diseaseId,
    associationId,
    surveyId,
    'EditSurvey.surveyId': draft.id,
    'MyAnswers.surveyId': answered.id,
    'SurveyResults.surveyId': await first(`${association}/surveys`, ({ round }) => round === 2),
    noticeId: await first(`${association}/notices`),
    programmeId: await first(`${association}/programmes`),
    memberId: (await member('/posts')).items.find(({ introduced }) => introduced).authorId,
    postId: await first('/me/posts'),
    newsId: await first('/news'),
    articleId: await first('/articles'),
    trialId: await first('/trials'),
    medicationId: await record('medication'),
    visitId: await record('visit', ({ done }) => !done),
    entryId: await record('symptomEntry'),
    measurementId: await record('measurement', ({ name }) => name === 'lyso-Gb3'),
    renewalId: await record('renewal'),
  };
}

function visitorOf(name: string, access: string): Visitor {
  if (FOR_GUESTS.includes(name)) return 'guest';
  if (FOR_MANAGERS.includes(name)) return 'manager';
  return access === 'editor' ? 'editor' : 'member';
}

/** Every screen of the app. A new one joins by itself, and throws if it has a new parameter. */
export async function tourStops(server: Server) {
  const params = await sampleParams(server);
  const stop = (name: string, pattern: string, visitor: string, press?: RegExp) => ({
    name,
    press,
    visitor,
    path: pattern.replace(/:(\w+)/g, (_, key) => {
      const value = params[`${name}.${key}`] ?? params[key];
      if (!value) throw new Error(`The tour needs a sample ${key} for ${name}`);
      return value;
    }),
  });
  return [
    ...Object.entries(MORE).flatMap(([who, paths]) => paths.map((path) => stop(path, path, who))),
    ...Object.entries(SCREENS).map(([name, { path, access }]) =>
      stop(name, `/${path}`, visitorOf(name, access)),
    ),
    ...PRESSES.map(([path, press, who = 'member']) => stop(`${path} ${press}`, path, who, press)),
  ];
}
