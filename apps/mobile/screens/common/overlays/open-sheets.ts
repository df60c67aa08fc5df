import { create } from 'zustand';

/** A sheet covers everything under it, so while one is open it shows the toast itself. */
export const useOpenSheets = create(() => ({ count: 0 }));
