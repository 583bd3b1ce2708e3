import { StyleSheet, View } from 'react-native';

import { costs } from '#contract';
import { Screen } from '@/components/layout/screen';
import { Card } from '@/components/ui/card';
import { MoreButton } from '@/components/ui/more-button';
import { Section } from '@/components/ui/section';
import { QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useCredits } from '@/hooks/use-credits';
import { colours, glow, space } from '@/theme';
import { creditsText } from '@/utils/format';

import { HistoryRow } from './history-row';
import { PackShop } from './pack-shop';

const prices = [
  { name: 'Studio', cost: costs.studio },
  { name: 'Copy', cost: costs.copy },
  { name: 'Pose', cost: costs.campaignPose },
  { name: 'Film', cost: costs.proVideo },
];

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
              <View style={styles.prices}>
                {prices.map(({ name, cost }) => (
                  <View
                    key={name}
                    accessible
                    aria-label={`${name}: ${creditsText(cost)}`}
                    style={styles.price}
                  >
                    <Text variant="strong">{cost}</Text>
                    <Text variant="caption">{name}</Text>
                  </View>
                ))}
              </View>
              <Text variant="caption" centred>
                Ads and catalogues are free. Failed jobs are refunded.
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
  balance: { alignItems: 'center', gap: space.sm, paddingTop: space.section },
  prices: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    marginTop: space.sm,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colours.line,
  },
  price: { flex: 1, alignItems: 'center' },
});
