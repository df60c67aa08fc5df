import type { ComponentType } from 'react';

/**
 * Who may open a screen. Anyone else is asked to sign in first, and then sees it. `records` is as
 * `member`, but stays open after a session has expired.
 */
export type ScreenAccess = 'public' | 'records' | 'member' | 'editor';

/** Parameters are part of the screen's link, so they are strings. The component gets them as props. */
export interface ScreenDefinition<Params extends object> {
  path: string;
  access: ScreenAccess;
  load(): Promise<{ default: ComponentType<Params> }>;
}

export function screen<Params extends object = object>(
  definition: ScreenDefinition<NoInfer<Params>>,
): ScreenDefinition<Params> {
  return definition;
}

export type ParamsOf<Definition> =
  Definition extends ScreenDefinition<infer Params> ? Params : never;
