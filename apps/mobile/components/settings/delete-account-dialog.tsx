import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { Field } from '@/components/ui/field';
import { useDeleteAccount } from '@/hooks/use-account';
import { useBalance } from '@/hooks/use-credits';
import { creditsText } from '@/utils/format';

const CONFIRMATION = 'DELETE';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }) {
  const [typed, setTyped] = useState('');
  const deletion = useDeleteAccount();
  const balance = useBalance();
  const credits = balance ? ` You lose your ${creditsText(balance)}.` : '';

  return (
    <Dialog
      visible
      tone="error"
      icon={Trash}
      title="Delete your account?"
      message={`Every project, picture and film is erased for good, and catalogue links stop working.${credits}`}
      error={deletion.error}
      onClose={onClose}
      confirm={{
        label: 'Delete everything',
        busy: deletion.isPending,
        disabled: typed.trim().toUpperCase() !== CONFIRMATION,
        onPress: () => deletion.mutate(),
      }}
    >
      <Field
        label={`Type ${CONFIRMATION} to confirm`}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Dialog>
  );
}
