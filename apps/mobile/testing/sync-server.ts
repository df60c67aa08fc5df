import { syncRoutes } from '@rare/core/contract/records/sync';
import { answer } from './app';

const epoch = '7d0c2f0e-3f0b-4c55-9a57-0c1d2e3f4a5b';

/** Answers sync as a server with no other device would. `judge` gives each record's result. */
export function answerSync(judge = (_record) => ({ status: 'stored' })) {
  let version = 0;
  const position = () => ({ epoch, version, serverTime: new Date().toISOString() });
  return {
    pull: answer(syncRoutes.pull, () => ({ items: [], nextCursor: null, ...position() })),
    push: answer(syncRoutes.push, ({ body }) => {
      const previousVersion = version++;
      return { results: body.records.map(judge), previousVersion, ...position() };
    }),
  };
}
