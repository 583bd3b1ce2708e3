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
      <View style={styles.words}>
        <View style={styles.head}>
          <Text variant="section" role="heading">
            {title}
          </Text>
          {isValidElement(action)
            ? action
            : action && <Button kind="quiet" style={styles.action} {...action} />}
        </View>
        {!!hint && <Text variant="small">{hint}</Text>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  words: { gap: space.xs },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
  },
  // The button's empty rim is for the thumb, and takes no room.
  action: { maxWidth: '100%', marginVertical: -13, marginHorizontal: -space.sm },
});
