/** Forgets one viewer's likes, blocks and lists when another takes their place. */
import { onAccountChange } from '../../auth';
import { queryClient } from '../../lib/queries';
import { forgetLikes } from './likes';
import { forgetStoredPages } from './storedPages';
import { COMMUNITY_KEY } from './viewer';

export function watchViewer(): () => void {
  return onAccountChange(() => {
    queryClient.removeQueries({ queryKey: [COMMUNITY_KEY] });
    forgetLikes();
    forgetStoredPages();
  });
}
