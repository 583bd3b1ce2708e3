import type { Count } from '#contract';
import { Text } from '@/components/ui/text';

interface CounterProps extends Omit<Count, 'unit'> {
  unit: Count['unit'] | 'tags' | 'bullets';
}

/** How much of a channel's limit is used, counted as that channel counts. */
export function Counter({ used, limit, unit }: CounterProps) {
  const over = used - limit;
  const tally = `${used}/${limit}${unit === 'characters' ? '' : ` ${unit}`}`;
  return (
    <Text
      variant="caption"
      colour={over > 0 ? 'error' : 'label'}
      aria-label={`${used} of ${limit} ${unit}`}
    >
      {over > 0 ? `${tally}, ${over} over` : tally}
    </Text>
  );
}
