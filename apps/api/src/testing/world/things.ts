import { randomUUID } from 'node:crypto';
import { articleRoutes } from '@rare/core/contract/articles';
import { associationRequestRoutes as requests } from '@rare/core/contract/associations';
import { commentRoutes } from '@rare/core/contract/comments';
import { imageRoutes } from '@rare/core/contract/images';
import { documentRoutes } from '@rare/core/contract/uploads';
import { importRoutes } from '@rare/core/contract/imports';
import { invitationRoutes, joiningRoutes } from '@rare/core/contract/joining';
import { introductionRoutes } from '@rare/core/contract/introductions';
import { membershipRoutes } from '@rare/core/contract/memberships';
import { moderationRoutes } from '@rare/core/contract/moderation';
import { newsRoutes } from '@rare/core/contract/news';
import { newsDeskRoutes as desk } from '@rare/core/contract/news-desk';
import { newsReviewRoutes as review } from '@rare/core/contract/news-review';
import { noticeCommentRoutes, noticeRoutes } from '@rare/core/contract/notices';
import { notificationRoutes } from '@rare/core/contract/notifications';
import { postRoutes } from '@rare/core/contract/posts';
import { applicationRoutes } from '@rare/core/contract/applications';
import { programmeRoutes } from '@rare/core/contract/programmes';
import { photoRoutes } from '@rare/core/contract/records/photo-routes';
import { syncRoutes } from '@rare/core/contract/records/sync';
import { settingsRoutes } from '@rare/core/contract/settings';
import { shareRoutes } from '@rare/core/contract/shares';
import { surveyRoutes } from '@rare/core/contract/surveys';
import { trialRoutes } from '@rare/core/contract/trials';
import { vi } from 'vitest';
import { isImportLockHeld } from '../../modules/imports/lock.service';
import { at, pageInput, scenesOn, yesOrNo } from '../association-scenes';
import { finishedNews } from '../news';
import { FABRY, POMPE, type TestApi } from '../test-api';
import * as input from './inputs';
import { signUp, type Person, type Role } from './people';

type People = Record<Role, Person>;

const idOf = async (made: Promise<{ id: string }>) => (await made).id;
const firstOf = async (page: Promise<{ items: { id: string }[] }>) => (await page).items[0].id;

export function importsEnded({ ctx }: TestApi) {
  const over = async () => !(await isImportLockHeld(ctx));
  return vi.waitUntil(over, { timeout: 60_000, interval: 10 });
}

export async function editorialThings(api: TestApi, { editor, owner }: People) {
  const summary = (route, more = {}) =>
    idOf(editor.call(route, { ...at(randomUUID()), body: finishedNews([FABRY], more) }));
  const article = (body) => idOf(editor.call(articleRoutes.save, { ...at(randomUUID()), body }));
  await editor.call(desk.setEnabled, { ...at(FABRY), body: { newsEnabled: true } });
  const upload = { query: { kind: 'news' as const }, file: input.SOURCES, fileName: 'a.ris' };
  const importRun = await idOf(editor.call(importRoutes.start, upload));
  await importsEnded(api);
  const things = {
    importRun,
    lead: await firstOf(editor.call(desk.leads, { query: {} })),
    news: await summary(desk.publish),
    draftNews: await summary(desk.saveDraft, { titleEn: 'draftnews' }),
    scheduledNews: await summary(desk.publish, {
      titleEn: 'draftnews',
      publishAt: scenesOn(api).inDays(3),
    }),
    article: await article(input.article('Plain words.', 'published')),
    draftArticle: await article(input.article('draftarticle', 'draft')),
    trial: await idOf(editor.call(trialRoutes.create, { body: input.trial('KCT0000001') })),
  };
  const colleague = await api.editor();
  const onDraft = (body) => ({ ...at(things.draftNews), body });
  await colleague.call(review.addStep, onDraft({ action: 'requested', reviewerId: editor.id }));
  await editor.call(review.addStep, onDraft({ action: 'commented', note: 'draftnews' }));
  await editor.call(trialRoutes.link, { body: { name: 'Tiredness', diseaseId: FABRY } });
  await owner.call(newsRoutes.markRead, { ...at(things.news), body: { version: 1 } });
  await owner.call(newsRoutes.bookmark, { ...at(things.news), body: { bookmarked: true } });
  await owner.call(newsRoutes.request, { ...at(POMPE), body: { requested: true } });
  await owner.call(trialRoutes.follow, { ...at(things.trial), body: { following: true } });
  return things;
}

export async function communityThings(api: TestApi, people: People) {
  const { owner, peer, stranger, rival, editor } = people;
  const upload = () => idOf(owner.call(imageRoutes.upload, { file: input.PHOTO }));
  const share = (name) => idOf(owner.call(shareRoutes.create, { body: input.share(name) }));
  const write = (who, body) => idOf(who.call(postRoutes.create, { body }));
  const reply = (who, id, body) =>
    idOf(who.call(commentRoutes.create, { ...at(id), body: { body } }));
  const report = (who, targetType, targetId, note = undefined) =>
    who.call(moderationRoutes.report, { body: { targetType, targetId, reason: 'spam', note } });

  const image = await upload();
  const hiddenImage = await upload();
  const looseImage = await upload();
  const loosePdf = await idOf(owner.call(documentRoutes.upload, { file: input.PDF, query: {} }));
  const shown = { imageIds: [image], shareId: await share('Pain'), badge: 'patient' };
  const post = await write(owner, { ...input.question('ownpost'), ...shown });
  const hiddenPost = await write(owner, {
    ...input.question('hiddenpost'),
    imageIds: [hiddenImage],
  });
  const peerPost = await write(peer, input.question('infusions'));
  const answer = await reply(peer, post, 'Drink water.');
  const comment = await reply(owner, peerPost, 'owncomment');
  const hiddenComment = await reply(owner, peerPost, 'hiddencomment');
  for (const reporter of [peer, stranger, rival]) {
    await report(reporter, 'post', hiddenPost);
    await report(reporter, 'comment', hiddenComment);
  }
  await report(owner, 'post', peerPost, 'reportnote');
  await owner.call(postRoutes.cheer, { ...at(peerPost), body: {} });
  await owner.call(postRoutes.bookmark, { ...at(peerPost), body: { bookmarked: true } });

  await owner.call(postRoutes.follow, { ...at(peerPost), body: { following: true } });
  await owner.call(introductionRoutes.save, { body: { body: 'unshownintro', shown: false } });
  await peer.call(introductionRoutes.save, { body: { body: 'Hello', shown: true } });

  const troll = await signUp(api, 'troll');
  await owner.call(moderationRoutes.block, { ...at(troll.id), body: { blocked: true } });
  await troll.call(moderationRoutes.block, { ...at(owner.id), body: { blocked: true } });
  await editor.call(moderationRoutes.suspend, {
    ...at(troll.id),
    body: { days: 3, reason: 'Spam' },
  });
  return {
    ...{ image, hiddenImage, looseImage, loosePdf, post, hiddenPost, peerPost, answer, comment },
    share: await share('unpostedshare'),
    troll: troll.id,
    introduced: peer.id,
  };
}

export async function associationThings(api: TestApi, people: People) {
  const { owner, peer, former, manager, rival, editor } = people;
  const { surveyInput, programmeInput } = scenesOn(api);
  const ask = (who, more = {}) => idOf(who.call(requests.ask, { body: pageInput(more) }));
  const association = await ask(manager);
  const guarded = await ask(rival);
  for (const id of [association, guarded]) await editor.call(requests.approve, at(id));
  for (const member of [owner, peer, former])
    await member.call(membershipRoutes.join, at(association));

  const rules = { approvesJoins: true, joinQuestion: 'Who are you?' };
  await rival.call(joiningRoutes.setRules, { ...at(guarded), body: rules });
  await owner.call(membershipRoutes.join, { ...at(guarded), body: { answer: 'joinanswer' } });
  const { code } = await rival.call(invitationRoutes.create, { ...at(guarded), body: {} });

  const photoOf = (who) => idOf(who.call(imageRoutes.upload, { file: input.PHOTO }));
  const pdfOf = (who, name) =>
    idOf(who.call(documentRoutes.upload, { file: input.PDF, query: { name } }));
  const files = {
    noticePhoto: await photoOf(manager),
    noticePdf: await pdfOf(manager, 'noticefile'),
    openNoticePdf: await pdfOf(manager, 'Leaflet'),
    applicationPhoto: await photoOf(owner),
    applicationPdf: await pdfOf(owner, 'applicationfile'),
  };
  const add = (route, body) => idOf(manager.call(route, { ...at(association), body }));
  const questions = [
    yesOrNo('pain', { title: 'surveyquestion' }),
    { id: 'more', type: 'text', title: 'Anything else?' },
  ];
  const survey = async () => {
    const id = await add(surveyRoutes.create, surveyInput({ questions }));
    return idOf(manager.call(surveyRoutes.publish, at(id)));
  };
  const membershipOf = ({ nickname }) =>
    firstOf(manager.call(membershipRoutes.list, { ...at(association), query: { q: nickname } }));
  const things = {
    ...files,
    association,
    guarded,
    invitationCode: code,
    invitation: await add(invitationRoutes.create, { name: 'invitationname' }),
    joinRequest: await firstOf(rival.call(joiningRoutes.waiting, { ...at(guarded), query: {} })),
    request: await ask(owner, { note: 'requestnote' }),
    membership: await membershipOf(owner),
    removal: await membershipOf(former),
    notice: await add(noticeRoutes.publish, {
      title: 'closednotice',
      body: 'Hi',
      campaign: true,
      attachments: [{ id: files.noticePhoto }, { id: files.noticePdf }],
    }),
    openNotice: await add(noticeRoutes.publish, {
      title: 'Welcome',
      body: 'Hi',
      membersOnly: false,
      attachments: [{ id: files.openNoticePdf }],
    }),
    draftSurvey: await add(surveyRoutes.create, surveyInput({ title: 'draftsurvey' })),
    openSurvey: await survey(),
    closedSurvey: await survey(),
    reportedSurvey: await survey(),
    programme: await add(programmeRoutes.publish, programmeInput()),
    decidedProgramme: await add(programmeRoutes.publish, programmeInput()),
    newProgramme: await add(programmeRoutes.publish, programmeInput()),
  };
  const answers = { pain: 'yes', more: 'surveyanswer' };
  for (const id of [things.closedSurvey, things.reportedSurvey]) {
    await owner.call(surveyRoutes.respond, { ...at(id), body: { answers } });
    await manager.call(surveyRoutes.close, at(id));
  }
  await manager.call(surveyRoutes.publishResults, at(things.reportedSurvey));
  const commentPhoto = await photoOf(owner);
  await owner.call(noticeCommentRoutes.create, {
    ...at(things.openNotice),
    body: { body: 'noticecomment', attachments: [{ id: commentPhoto }] },
  });
  await owner.call(noticeRoutes.support, { ...at(things.notice), body: { supported: true } });
  const body = { ...input.APPLICATION, formText: 'applicationtext', contact: 'applicationcontact' };
  const apply = (id, attachments = []) =>
    idOf(owner.call(applicationRoutes.apply, { ...at(id), body: { ...body, attachments } }));
  await manager.call(applicationRoutes.decide, {
    ...at(await apply(things.decidedProgramme)),
    body: { status: 'accepted', message: 'decisionmessage' },
  });
  const application = await apply(things.programme, [
    { id: files.applicationPhoto },
    { id: files.applicationPdf },
  ]);

  // They were notified of all this while they still belonged.
  await api.runTasks();
  const params = { id: association, memberId: things.removal };
  await manager.call(membershipRoutes.change, { params, body: { role: 'removed' } });
  return { ...things, application, noticeCommentPhoto: commentPhoto };
}

export async function personalThings({ owner }: People) {
  const entry = input.record('recordnote');
  const place = { parentKind: entry.kind, parentId: entry.id };
  const body = { ...place, addedAt: entry.updatedAt, width: 8, height: 8 };
  const photo = { ...entry, id: crypto.randomUUID(), kind: 'photo', body };
  await owner.call(syncRoutes.push, { body: { records: [entry, photo] } });
  await owner.call(photoRoutes.upload, { ...at(photo.id), file: input.PHOTO });
  const device = { token: 'pushtoken', platform: 'android' as const };
  await owner.call(notificationRoutes.registerDevice, { body: device });
  const off = { params: { type: 'trial' as const }, body: { enabled: false } };
  await owner.call(notificationRoutes.setToggle, off);
  return {
    photo: photo.id,
    session: await firstOf(owner.call(settingsRoutes.devices, { query: {} })),
    notification: await firstOf(owner.call(notificationRoutes.list, { query: {} })),
  };
}
