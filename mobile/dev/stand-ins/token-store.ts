import type { TokenStore } from '@/lib/device';
import type { Shelf } from './files';

export function standInTokenStore(shelf: Shelf): TokenStore {
  return {
    read: async () => shelf.get('token') ?? null,
    write: async (token) => void shelf.set('token', token),
    clear: async () => void shelf.delete('token'),
  };
}
