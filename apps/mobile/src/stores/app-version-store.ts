import { create } from 'zustand';

/** `isOutdated` is set when the server refuses this version of the app. */
export const useAppVersionStore = create(() => ({ isOutdated: false }));
