import type { Action } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';

/** The share sheet can still reach the library, and needs no permission. */
export function SaveDeniedNotice(share: Omit<Action, 'label'>) {
  return (
    <Notice
      tone="warning"
      message="Saving to your library is not allowed."
      action={{ label: 'Share instead', ...share }}
    />
  );
}
