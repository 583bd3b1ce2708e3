import { router } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useBalance } from '@/hooks/use-credits';
import { colours, radii, space, tint } from '@/theme';
import { creditsText } from '@/utils/format';

export function BalanceChip() {
  const balance = useBalance();
  const words = balance === undefined ? 'Credits' : creditsText(balance);
  return (
    <Touchable label={words} onPress={() => router.navigate('/wallet')} style={styles.chip}>
      <Coins size={17} color={colours.accent} />
      <Text variant="strong">{words}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: tint(colours.accent, 0.3),
    backgroundColor: colours.accentTint,
  },
});
