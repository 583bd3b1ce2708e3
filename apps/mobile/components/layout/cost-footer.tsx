import type { LucideIcon } from 'lucide-react-native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useBalance } from '@/hooks/use-credits';
import { useOnline } from '@/hooks/use-online';
import { space } from '@/theme';
import { creditsText } from '@/utils/format';

import { Footer } from './footer';

interface CostFooterProps {
  cost: number;
  /** What costs it, when that is not the button. */
  costOf?: string;
  label?: string;
  icon?: LucideIcon;
  onPress: () => void;
  busy?: boolean;
  disabled?: boolean;
  error?: unknown;
  /** A line above the button, such as what is still missing. */
  note?: string;
  worksOffline?: boolean;
}

export function CostFooter(props: CostFooterProps) {
  const { cost, label = 'Generate', icon = cost > 0 ? Sparkles : undefined, note } = props;
  const balance = useBalance();
  const online = useOnline();
  const price = cost === 0 ? 'Free' : creditsText(cost);

  return (
    <Footer>
      <ErrorNotice error={props.error} />
      {!!note && (
        <Text variant="small" centred>
          {note}
        </Text>
      )}
      <View style={styles.row}>
        <View accessible style={styles.price}>
          {props.costOf ? (
            <Text variant="small" colour="body">
              {props.costOf}: {price}
            </Text>
          ) : (
            <Text variant="strong">{price}</Text>
          )}
          {balance !== undefined && (
            <Text variant="caption" colour={balance < cost ? 'warning' : 'label'}>
              You have {balance}
            </Text>
          )}
        </View>
        <Button
          label={label}
          icon={icon}
          onPress={props.onPress}
          busy={props.busy}
          disabled={props.disabled || (!online && !props.worksOffline)}
          style={styles.button}
        />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  price: { minWidth: 88, maxWidth: '50%' },
  button: { flex: 1 },
});
