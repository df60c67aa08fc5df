import { create } from 'zustand';

/** Counts the submits that ended with wrong fields, once their errors are on the screen. */
export const useRefusals = create(() => ({ count: 0 }));
