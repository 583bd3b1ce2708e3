import { StyleSheet } from 'react-native';

import { costs } from '#contract';

import { Screen } from '@/components/layout/screen';
import { Card } from '@/components/ui/card';
import { MoreButton } from '@/components/ui/more-button';
import { Section } from '@/components/ui/section';
import { QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useCredits } from '@/hooks/use-credits';
import { glow, space } from '@/theme';
import { creditsText } from '@/utils/format';

import { HistoryRow } from './history-row';
import { PackShop } from './pack-shop';

const prices = [
  `Studio image ${costs.studio}`,
  `Copy ${costs.copy}`,
  `Campaign pose ${costs.campaignPose}`,
  `Film ${costs.proVideo}`,
].map((price) => price.replaceAll(' ', '\u00a0'));

export function CreditsScreen() {
  const credits = useCredits();

  return (
    <Screen title="Your" script="credits" leading="menu" onRefresh={credits.refetch}>
      <QueryState query={credits}>
        {({ balance, transactions }) => (
          <>
            <Card style={styles.balance}>
              <Text variant="section">Balance</Text>
              <Text variant="display" style={glow}>
                {creditsText(balance)}
              </Text>
              <Text variant="small" centred>
                {prices.join(' · ')}
              </Text>
              <Text variant="caption" centred>
                Ad cards and catalogues are free. A job that fails is refunded.
              </Text>
            </Card>
            <Section title="Packs">
              <PackShop />
            </Section>
            <Section title="History">
              {transactions.map((transaction) => (
                <HistoryRow key={transaction.id} transaction={transaction} />
              ))}
              <MoreButton label="Show older" pages={credits} />
            </Section>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  balance: { alignItems: 'center', gap: space.sm, paddingVertical: space.section },
});
