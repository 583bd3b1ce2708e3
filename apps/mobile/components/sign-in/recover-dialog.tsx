import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';

import { messageOf } from '@/api/errors';
import { Dialog } from '@/components/ui/dialog';
import { Field } from '@/components/ui/field';
import { useRecoverAccount } from '@/hooks/use-session';

export function RecoverDialog({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const [code, setCode] = useState('');
  const recover = useRecoverAccount();
  const submit = () => recover.mutate(code);

  return (
    <Dialog
      visible={visible}
      icon={KeyRound}
      title="Open your account"
      message="Type the recovery code that you saved. It replaces any account that this device used before."
      confirm={{
        label: 'Open account',
        busy: recover.isPending,
        disabled: !code.trim(),
        onPress: submit,
      }}
      onClose={onClose}
    >
      <Field
        label="Recovery code"
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submit}
        error={recover.error && messageOf(recover.error)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
      />
    </Dialog>
  );
}
