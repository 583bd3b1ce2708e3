import { StyleSheet } from 'react-native';

import { space, textScales } from '@/theme';

import { ScreenHeading } from './screen-heading';
import { Text } from './text';

/** Spaced capitals over one large glowing script word. */
export function PageTitle({ capitals, script }: { capitals: string; script: string }) {
  return (
    <ScreenHeading title={`${capitals} ${script}`}>
      <Text variant="caps" centred>
        {capitals}
      </Text>
      <Text variant="script" centred maxFontSizeMultiplier={textScales.fixed} style={styles.script}>
        {script}
      </Text>
    </ScreenHeading>
  );
}

const styles = StyleSheet.create({
  script: { fontSize: 52, lineHeight: 78, marginTop: -space.md },
});
