import { pageInput, scenesOn } from '../../association-scenes';
import { APPLICATION } from '../inputs';
import type { World } from '../world';
import { creates, edits, exempt, itemWith, SETS_A_STATE, type EditRow } from './rows';

export default ({ api, things }: World) => {
  const { association: id, request, draftSurvey, application } = things;
  const { surveyInput, programmeInput } = scenesOn(api);
  const retitled = { title: 'Another title' };
  const notice = {
    body: { title: 'A meeting', body: 'On Friday.' },
    change: { membersOnly: false },
  };
  const page = { body: pageInput(), change: { description: 'Corrected.' } };
  const form = { body: APPLICATION, change: { formText: 'Close by.' } };
  const askedAgain = { ...page.body, id: request };
  const onRequest: Partial<EditRow> = {
    id: request,
    read: ['/association-requests', itemWith(request)],
    meanwhile: ['owner', 'POST /association-requests', askedAgain],
  };
  const received: EditRow['read'] = [
    `/programmes/${things.programme}/applications`,
    itemWith(application),
  ];
  return [
    edits('PUT /associations/:id', 'manager', { id, ...page }),
    creates('POST /association-requests', 'owner', page),
    edits('POST /association-requests', 'owner', {
      ...page,
      read: ['/me/association-requests', itemWith(request)],
      body: askedAgain,
    }),
    edits('POST /association-requests/:id/approve', 'editor', onRequest),
    edits('POST /association-requests/:id/decline', 'editor', {
      ...onRequest,
      body: { reason: 'Unknown' },
    }),
    creates('POST /associations/:id/notices', 'manager', { id, ...notice }),
    edits('PUT /notices/:id', 'manager', { id: things.openNotice, ...notice }),
    creates('POST /associations/:id/surveys', 'manager', {
      id,
      body: surveyInput({ repeats: things.closedSurvey }),
      change: retitled,
    }),
    edits('PUT /surveys/:id', 'manager', {
      id: draftSurvey,
      body: surveyInput(),
      change: retitled,
    }),
    edits('POST /surveys/:id/publish', 'manager', {
      id: draftSurvey,
      read: `/surveys/${draftSurvey}`,
      meanwhile: ['manager', `PUT /surveys/${draftSurvey}`, surveyInput(retitled)],
    }),
    creates('POST /associations/:id/programmes', 'manager', {
      id,
      body: programmeInput(),
      change: retitled,
    }),
    edits('PUT /programmes/:id', 'manager', {
      id: things.programme,
      body: programmeInput({ places: 3 }),
      change: retitled,
    }),
    creates('POST /programmes/:id/applications', 'peer', { id: things.programme, ...form }),
    edits('PUT /applications/:id', 'owner', {
      id: application,
      read: ['/me/applications', itemWith(application)],
      ...form,
    }),
    edits('PUT /applications/:id/decision', 'manager', {
      id: application,
      read: received,
      body: { status: 'accepted' },
      meanwhile: ['owner', `PUT /applications/${application}`, APPLICATION],
    }),
    edits('PUT /applications/:id/decision', 'manager', {
      id: application,
      read: received,
      body: { status: 'accepted' },
      change: { status: 'declined' },
    }),
    ...exempt(
      SETS_A_STATE,
      'PUT /associations/:id/membership',
      'PUT /associations/:id/members/:memberId',
      'PUT /notices/:id/support',
      'POST /surveys/:id/close',
      'POST /surveys/:id/results/publish',
    ),
    ...exempt(
      'A second one is refused.',
      'POST /surveys/:id/responses',
      'POST /surveys/:id/reminders',
    ),
  ];
};
