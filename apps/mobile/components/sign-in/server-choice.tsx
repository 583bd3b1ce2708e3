import Server from 'lucide-react-native/icons/server';
import { useState, type ReactNode } from 'react';

import { serverAddress } from '@/api/server-address';
import { Button } from '@/components/ui/button';

import { ServerDialog } from './server-dialog';

export function ServerChoice({ onChange }: { onChange: () => void }): ReactNode {
  const address = serverAddress();
  const [choosing, setChoosing] = useState(address === '');
  const close = () => {
    setChoosing(false);
    onChange();
  };
  return (
    <>
      <Button
        kind="quiet"
        icon={Server}
        label={address ? `Server: ${address.replace(/^\w+:\/\//, '')}` : 'Choose your server'}
        onPress={() => setChoosing(true)}
      />
      {choosing && <ServerDialog onClose={close} />}
    </>
  );
}
