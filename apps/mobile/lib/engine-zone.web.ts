import type * as phone from './engine-zone';

/** A browser follows the device's zone by itself. */
export const isEngineZoneStale: typeof phone.isEngineZoneStale = () => false;
export const restartEngine: typeof phone.restartEngine = async () => undefined;
