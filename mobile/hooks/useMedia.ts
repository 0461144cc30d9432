import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/context/AccountContext';
import { freeSpace, storageUsed } from '@/lib/media/storage';
import { pictureUri } from '@/lib/media/transfer';
import { useLocal } from './useLocal';

export function usePictureUri(key: string) {
  const account = useAccount();
  return useQuery({ queryKey: ['picture', key], queryFn: () => pictureUri(account, key) });
}

export function useStorage() {
  const account = useAccount();
  return { ...useLocal(['media'], ['storage'], storageUsed), freeSpace: () => freeSpace(account) };
}
