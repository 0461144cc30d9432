import { listTemplates } from '@/lib/templates/queries';
import { useLocal } from './useLocal';

export function useTemplates() {
  return useLocal(['template'], ['templates'], listTemplates);
}
