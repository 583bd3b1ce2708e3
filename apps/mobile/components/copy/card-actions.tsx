import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { costs, steers, type Steer } from '#contract';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/hooks/use-online';
import { useRoom } from '@/hooks/use-room';
import { copyText } from '@/utils/device/clipboard';
import { creditsText } from '@/utils/format';
import { capitalised } from '@/utils/words';

interface CardActionsProps {
  name: string;
  text: string;
  working: boolean;
  onRegenerate: (steer?: Steer) => void;
}

export function CardActions({ name, text, working, onRegenerate }: CardActionsProps) {
  const online = useOnline();
  const { narrow } = useRoom();
  const [steering, setSteering] = useState(false);

  return (
    <>
      <View style={styles.actions}>
        <Button
          kind="secondary"
          label="Copy"
          hint={name}
          icon={Copy}
          onPress={() => copyText(text)}
          style={styles.action}
        />
        <Button
          kind="secondary"
          label="Regenerate"
          hint={`${name}, for ${creditsText(costs.copy)}`}
          icon={narrow ? undefined : RefreshCw}
          busy={working}
          disabled={!online}
          onPress={onRegenerate}
          style={styles.action}
        />
        <IconButton
          icon={SlidersHorizontal}
          label={`Steer ${name}`}
          selected={steering}
          disabled={!online}
          onPress={() => setSteering(!steering)}
        />
      </View>
      {steering && (
        <>
          <Text variant="small">Rewrite it for {creditsText(costs.copy)}, and make it:</Text>
          <View style={styles.actions}>
            {steers.map((steer) => (
              <Button
                key={steer}
                kind="secondary"
                label={capitalised(steer)}
                disabled={working || !online}
                onPress={() => onRegenerate(steer)}
                style={styles.action}
              />
            ))}
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  action: { flexGrow: 1, paddingHorizontal: 6 },
});
