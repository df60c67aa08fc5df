import { setUpRoutes } from '@rare/core/contract/set-up';
import { handle, type Module } from '../../module';
import { setUpState } from './set-up.service';

export const setUpModule: Module = {
  name: 'set-up',
  handlers: [handle(setUpRoutes.get, (ctx) => setUpState(ctx))],
};
