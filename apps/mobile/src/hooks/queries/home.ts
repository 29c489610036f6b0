import { useQuery } from '@tanstack/react-query';
import { fetchHome } from '../../services/home';

export const homeKeys = { summary: ['home'] as const };

export function useHome() {
  return useQuery({ queryKey: homeKeys.summary, queryFn: fetchHome });
}
