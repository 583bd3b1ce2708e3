import type { CreditReason, CreditTransaction } from '#contract';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { toolNames } from '@/constants/jobs';
import { relativeDate } from '@/utils/format';

const reasonNames: Record<CreditReason, string> = {
  signupGrant: 'Welcome credits',
  purchase: 'Purchase',
  operatorGrant: 'Added for you',
  spend: 'Spend',
  refund: 'Refund',
};

export function HistoryRow({ transaction }: { transaction: CreditTransaction }) {
  const { reason, tool, delta, createdAt } = transaction;
  return (
    <ListRow
      title={tool ? `${reasonNames[reason]}: ${toolNames[tool]}` : reasonNames[reason]}
      subtitle={relativeDate(createdAt)}
      trailing={
        <Text variant="strong" colour={delta > 0 ? 'success' : 'body'}>
          {delta > 0 ? `+${delta}` : `−${-delta}`}
        </Text>
      }
    />
  );
}
