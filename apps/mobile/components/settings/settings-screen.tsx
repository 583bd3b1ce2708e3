import dayjs from 'dayjs';
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Server from 'lucide-react-native/icons/server';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';

import { serverAddress } from '@/api/server-address';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { IconWell } from '@/components/ui/icon-well';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import { useOnline } from '@/hooks/use-online';
import { signOut } from '@/hooks/use-session';
import { useAdOutbox } from '@/store/ad-outbox';
import { useSession } from '@/store/session';
import { copyText } from '@/utils/device/clipboard';
import { counted } from '@/utils/words';

import { DeleteAccountDialog } from './delete-account-dialog';
import { RecoveryCodeMaker } from './recovery-code-maker';

const WELL = 42;

export function SettingsScreen() {
  const user = useSession((session) => session.user);
  const hasCode = useAccount().data?.hasRecoveryCode;
  const unsent = useAdOutbox((outbox) => outbox.cards.length);
  const online = useOnline();
  const [open, setOpen] = useState<'recovery' | 'signOut' | 'delete'>();
  const close = () => setOpen(undefined);
  if (!user) return null;

  return (
    <Screen title="Your" script="settings" leading="menu">
      <Section title="Account">
        <ListRow
          title={`Joined ${dayjs(user.createdAt).format('D MMM YYYY')}`}
          subtitle={`ID ${user.id}`}
          leading={<IconWell icon={UserRound} size={WELL} />}
          trailing={
            <IconButton icon={Copy} label="Copy account ID" onPress={() => copyText(user.id)} />
          }
        />
        <ListRow
          title="Recovery code"
          subtitle={hasCode ? 'You have one' : 'Opens this account on another device'}
          leading={<IconWell icon={KeyRound} size={WELL} />}
          onPress={() => setOpen('recovery')}
        />
        <ListRow
          title="Server"
          subtitle={serverAddress()}
          leading={<IconWell icon={Server} size={WELL} />}
        />
      </Section>
      <Section title="This device" hint="Signing in again here opens the same account.">
        <Button
          kind="secondary"
          label="Sign out"
          icon={LogOut}
          onPress={unsent > 0 ? () => setOpen('signOut') : signOut}
        />
      </Section>
      <Section title="Leave for good" hint="Erases all your projects, pictures and credits.">
        <Button
          kind="danger"
          label="Delete account"
          icon={Trash}
          disabled={!online}
          onPress={() => setOpen('delete')}
        />
      </Section>

      <Sheet visible={open === 'recovery'} title="Recovery code" onClose={close}>
        <Text variant="small" colour="body">
          Enter it on the sign-in screen of another device to open this account there.
          {hasCode && ' Only the newest code works.'}
        </Text>
        <RecoveryCodeMaker
          label={hasCode ? 'Replace my code' : 'Get a recovery code'}
          onKept={close}
        />
      </Sheet>
      <Dialog
        visible={open === 'signOut'}
        tone="warning"
        icon={LogOut}
        title="Sign out now?"
        message={`${counted(unsent, 'ad card')} made offline would never join your projects.`}
        confirm={{ label: 'Sign out anyway', onPress: signOut }}
        onClose={close}
      />
      {open === 'delete' && <DeleteAccountDialog onClose={close} />}
    </Screen>
  );
}
