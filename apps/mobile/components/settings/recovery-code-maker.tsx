import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useMakeRecoveryCode } from '@/hooks/use-account';
import { useOnline } from '@/hooks/use-online';
import { colours, radii, space } from '@/theme';
import { copyText } from '@/utils/device/clipboard';

interface RecoveryCodeMakerProps {
  label: string;
  /** The seller says that the code is written down. */
  onKept: () => void;
}

export function RecoveryCodeMaker({ label, onKept }: RecoveryCodeMakerProps) {
  const make = useMakeRecoveryCode();
  const online = useOnline();
  const code = make.data?.recoveryCode;

  if (!code) {
    return (
      <>
        <ErrorNotice error={make.error} />
        <Button
          label={label}
          icon={KeyRound}
          busy={make.isPending}
          disabled={!online}
          onPress={() => make.mutate()}
        />
      </>
    );
  }
  return (
    <>
      <Text
        variant="title"
        colour="accent"
        centred
        selectable
        testID="recovery-code"
        style={styles.code}
      >
        {code}
      </Text>
      <Text variant="small" centred>
        It is shown only once. Keep it off this device, and share it with no one.
      </Text>
      <Button kind="secondary" label="Copy the code" icon={Copy} onPress={() => copyText(code)} />
      <Button label="I have kept it" onPress={onKept} />
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    padding: space.lg,
    borderRadius: radii.control,
    backgroundColor: colours.accentTint,
    lineHeight: 30,
    letterSpacing: 1,
  },
});
