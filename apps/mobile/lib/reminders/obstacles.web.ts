import type * as phone from './obstacles';

export const standingObstacle: typeof phone.standingObstacle = () => ({ name: 'openTab' });

export const findObstacles: typeof phone.findObstacles = async () => [{ name: 'openTab' }];
