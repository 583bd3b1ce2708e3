import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colours, radii, space, toneColours, type Tone } from '@/theme';

import { Button, type Action } from './button';
import { IconWell } from './icon-well';
import { ErrorNotice } from './notice';
import { Overlay } from './overlay';
import { Text } from './text';
import { TravellingBorder } from './travelling-border';

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
  onClose: () => void;
  confirm?: Action;
  cancelLabel?: string;
  error?: unknown;
  children?: ReactNode;
}

export function Dialog(props: DialogProps) {
  const { visible, title, message, icon, tone = 'info', onClose, confirm } = props;
  const colour = tone === 'info' ? colours.accent : toneColours[tone];
  return (
    <Overlay visible={visible} label={title} place="center" onClose={onClose}>
      <TravellingBorder active radius={radii.dialog} colour={colour} style={styles.frame}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.head}>
            {icon && <IconWell icon={icon} colour={colour} size={60} />}
            <Text variant="title" role="heading" centred>
              {title}
            </Text>
            {!!message && (
              <Text variant="small" centred>
                {message}
              </Text>
            )}
          </View>
          {props.children}
          <ErrorNotice error={props.error} />
          <View style={styles.buttons}>
            {confirm && <Button kind={tone === 'error' ? 'danger' : 'primary'} {...confirm} />}
            <Button
              kind="quiet"
              label={props.cancelLabel ?? (confirm ? 'Cancel' : 'Close')}
              onPress={onClose}
            />
          </View>
        </ScrollView>
      </TravellingBorder>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', width: '88%', maxWidth: 400, maxHeight: '94%' },
  content: { gap: space.gutter, padding: space.section, paddingBottom: space.md },
  head: { alignItems: 'center', gap: space.md },
  buttons: { gap: space.xs },
});
