import type * as phone from './background';

/** Nothing of a page runs once its tab is closed. */
export const registerBackgroundTasks: typeof phone.registerBackgroundTasks = async () => undefined;
