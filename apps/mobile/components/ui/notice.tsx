import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { messageOf } from '@/api/errors';
import { useRoom } from '@/hooks/use-room';
import { radii, space, tint, toneColours, type Tone } from '@/theme';

import { Button, type Action } from './button';
import { SpokenText, Text } from './text';

interface NoticeProps {
  tone?: Tone;
  icon?: LucideIcon;
  message: string;
  action?: Action;
}

const icons = { info: Info, success: CircleCheck, warning: TriangleAlert, error: CircleAlert };

export function Notice({ tone = 'info', icon: Icon = icons[tone], message, action }: NoticeProps) {
  const colour = toneColours[tone];
  const tinted = { borderColor: tint(colour, 0.3), backgroundColor: tint(colour, 0.08) };
  // Advice is read in its turn. Anything else has just happened, and interrupts.
  const Words = tone === 'info' ? Text : SpokenText;
  const { narrow } = useRoom();

  return (
    <View style={[styles.notice, tinted]}>
      <Icon size={18} color={colour} />
      <View style={[styles.words, !narrow && styles.beside]}>
        <Words variant="small" colour="body" style={!narrow && styles.message}>
          {message}
        </Words>
        {action && (
          <Button kind="quiet" style={narrow ? styles.actionBelow : styles.action} {...action} />
        )}
      </View>
    </View>
  );
}

export function ErrorNotice({ error, action }: { error: unknown; action?: Action }) {
  return error ? <Notice tone="error" message={messageOf(error)} action={action} /> : null;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  words: { flex: 1 },
  beside: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  message: { flex: 1 },
  action: { maxWidth: '45%', marginVertical: -10, marginRight: -space.xs },
  actionBelow: { alignSelf: 'flex-start', marginBottom: -10, marginLeft: -space.sm },
});
