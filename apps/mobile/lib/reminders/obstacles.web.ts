import { PHONE_BROWSER } from '../home-screen';
import type * as phone from './obstacles';

export const findObstacles: typeof phone.findObstacles = () => [
  { name: PHONE_BROWSER ? 'frozenPage' : 'openTab' },
];
