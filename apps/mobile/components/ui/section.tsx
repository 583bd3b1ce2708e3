import { isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Button, type Action } from './button';
import { Text } from './text';

interface SectionProps {
  title: string;
  hint?: string;
  action?: Action | ReactElement | false;
  children?: ReactNode;
}

export function Section({ title, hint, action, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <View style={styles.words}>
          <Text variant="section" role="heading">
            {title}
          </Text>
          {!!hint && <Text variant="small">{hint}</Text>}
        </View>
        {isValidElement(action)
          ? action
          : action && <Button kind="quiet" style={styles.action} {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xs },
  action: { maxWidth: '72%', marginVertical: -15, marginRight: -space.sm },
});
