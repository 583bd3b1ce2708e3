import { useOnline } from '@/hooks/use-online';

import { Button } from './button';

interface MoreButtonProps {
  label: string;
  pages: { hasNextPage: boolean; isFetchingNextPage: boolean; fetchNextPage: () => unknown };
}

/** Ends a paged list that has more to fetch. */
export function MoreButton({ label, pages }: MoreButtonProps) {
  const online = useOnline();
  if (!pages.hasNextPage) return null;
  return (
    <Button
      kind="secondary"
      label={label}
      busy={pages.isFetchingNextPage}
      disabled={!online}
      onPress={pages.fetchNextPage}
    />
  );
}
