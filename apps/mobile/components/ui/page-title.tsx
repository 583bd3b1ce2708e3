import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Text } from './text';

/** Spaced capitals over one large glowing script word. */
export function PageTitle({ capitals, script }: { capitals: string; script: string }) {
  return (
    <View accessible role="heading" aria-label={`${capitals} ${script}`}>
      <Text variant="caps" centred>
        {capitals}
      </Text>
      <Text variant="script" centred maxFontSizeMultiplier={1.2} style={styles.script}>
        {script}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  script: { fontSize: 52, lineHeight: 78, marginTop: -space.md },
});
