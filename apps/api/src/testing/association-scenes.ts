import { randomUUID } from 'node:crypto';
import { associationRequestRoutes } from '@rare/core/contract/associations';
import { membershipRoutes } from '@rare/core/contract/memberships';
import { programmeRoutes } from '@rare/core/contract/programmes';
import { surveyRoutes } from '@rare/core/contract/surveys';
import { DAY_MS } from '@rare/core/rules/local-time';
import { eq } from 'drizzle-orm';
import { isoNow } from '../context';
import { users } from '../modules/accounts/accounts.tables';
import { notifications } from '../modules/notifications/notifications.tables';
import { FABRY, type TestApi, type TestMember } from './test-api';

export const at = (id: string) => ({ params: { id } });

export const pageInput = (overrides = {}) => ({
  name: `Association ${randomUUID().slice(0, 8)}`,
  diseaseIds: [FABRY],
  description: 'Families together.',
  note: 'I chair it.',
  ...overrides,
});

export const yesOrNo = (id: string, overrides = {}) => ({
  id,
  type: 'single' as const,
  title: `Question ${id}`,
  options: [
    { id: 'yes', label: 'Yes' },
    { id: 'no', label: 'No' },
  ],
  ...overrides,
});

/** Sets the scene for tests of associations, surveys and programmes, through their routes. */
export function scenesOn(api: TestApi) {
  const inDays = (days: number) => isoNow(api.ctx, days * DAY_MS);
  const surveyInput = (overrides = {}) => ({
    title: 'Daily life',
    purpose: 'To know how members are.',
    opensAt: inDays(0),
    closesAt: inDays(7),
    questions: [yesOrNo('pain')],
    ...overrides,
  });
  const programmeInput = (overrides = {}) => ({
    title: 'Travel costs',
    eligibility: 'Members who travel far.',
    benefit: 'A train ticket.',
    deadline: inDays(7),
    ...overrides,
  });

  async function association(page = {}) {
    const manager = await api.member();
    const editor = await api.editor();
    const { id } = await manager.call(associationRequestRoutes.ask, { body: pageInput(page) });
    await editor.call(associationRequestRoutes.approve, at(id));
    return {
      id,
      manager,
      editor,
      async member() {
        const member = await api.member();
        await member.call(membershipRoutes.join, at(id));
        return member;
      },
      async membershipOf(
        { nickname }: TestMember,
        role: 'member' | 'manager' | 'removed' = 'member',
      ) {
        const query = { role, q: nickname };
        const { items } = await manager.call(membershipRoutes.list, { ...at(id), query });
        return { id, memberId: items[0].id };
      },
      /** A published survey, open unless its times say otherwise. */
      async survey(overrides = {}) {
        const body = surveyInput(overrides);
        const draft = await manager.call(surveyRoutes.create, { ...at(id), body });
        return manager.call(surveyRoutes.publish, at(draft.id));
      },
      programme: (overrides = {}) =>
        manager.call(programmeRoutes.publish, { ...at(id), body: programmeInput(overrides) }),
    };
  }

  return {
    association,
    inDays,
    surveyInput,
    programmeInput,
    /** The events that a member has been notified of, once the queue has run. */
    async eventsOf(member: TestMember) {
      await api.runTasks();
      const theirs = eq(notifications.userId, member.id);
      const rows = await api.ctx.db.select().from(notifications).where(theirs);
      return rows.map(({ event }) => event).sort();
    },
    deleteAccount: ({ id }: TestMember) =>
      api.ctx.transaction(async () => {
        for (const module of api.ctx.modules) {
          await module.eraseAccount?.(api.ctx, id, { erasePosts: false });
        }
        await api.ctx.db.delete(users).where(eq(users.id, id));
      }),
    exportOf: (name: string, { id }: TestMember) =>
      api.ctx.modules.find((module) => module.name === name).exportAccount(api.ctx, id),
  };
}
