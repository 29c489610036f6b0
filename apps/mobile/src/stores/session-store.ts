import { create } from 'zustand';

interface SessionState {
  token: string | null;
}

/** Written only by `services/session.ts`, which keeps the token store in step. */
export const useSessionStore = create<SessionState>(() => ({ token: null }));

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.token !== null);
}
