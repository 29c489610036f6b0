import { useQuery } from '@tanstack/react-query';
import { fetchStorageUsage } from '../../services/photos';

export function useStorageUsage() {
  return useQuery({
    queryKey: ['storageUsage'],
    queryFn: fetchStorageUsage,
    refetchOnMount: 'always',
  });
}
