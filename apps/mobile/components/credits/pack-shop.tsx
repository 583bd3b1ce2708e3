import Coins from 'lucide-react-native/icons/coins';
import { useState } from 'react';

import { RecoveryCodeMaker } from '@/components/settings/recovery-code-maker';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconWell } from '@/components/ui/icon-well';
import { ListRow } from '@/components/ui/list-row';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { LoadingState, QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import { useOnline } from '@/hooks/use-online';
import { useBilling, useBuyPack, usePacks } from '@/hooks/use-purchases';
import { useServerInfo } from '@/hooks/use-server-info';
import type { Billing, Pack } from '@/purchases/billing';
import { showToast } from '@/store/toast';
import { creditsText } from '@/utils/format';

const NO_STORE =
  'Credits are sold in the iPhone and Android apps. Whoever runs this server can also add them to your account.';

interface PackShopProps {
  onGranted?: () => void;
}

export function PackShop({ onGranted }: PackShopProps) {
  const info = useServerInfo();
  const billing = useBilling();
  return (
    <QueryState query={info}>
      {() =>
        billing ? <Packs billing={billing} onGranted={onGranted} /> : <Notice message={NO_STORE} />
      }
    </QueryState>
  );
}

function Packs({ billing, onGranted }: PackShopProps & { billing: Billing }) {
  const packs = usePacks(billing);
  const purchase = useBuyPack(billing);
  const online = useOnline();
  const hasRecoveryCode = useAccount().data?.hasRecoveryCode;
  const [heldBack, setHeldBack] = useState<Pack>();
  const [declinedCode, setDeclinedCode] = useState(false);

  const buy = (pack: Pack) => {
    setHeldBack(undefined);
    purchase.mutate(pack.id, {
      onSuccess: (outcome) => {
        if (outcome !== 'granted') return;
        showToast(`${creditsText(pack.credits)} added`);
        onGranted?.();
      },
    });
  };

  if (heldBack) {
    const carryOn = () => {
      setDeclinedCode(true);
      buy(heldBack);
    };
    return (
      <Card>
        <Text variant="strong">Keep your credits safe</Text>
        <Text variant="small">
          Only this device can open your account. A recovery code brings it back, with its credits,
          if the device is lost.
        </Text>
        <RecoveryCodeMaker label="Get a recovery code" onKept={carryOn} />
        {!hasRecoveryCode && <Button kind="quiet" label="Buy without one" onPress={carryOn} />}
      </Card>
    );
  }
  if (purchase.isPending) return <LoadingState label="Buying" />;

  const choose = hasRecoveryCode || declinedCode ? buy : setHeldBack;
  return (
    <>
      <ErrorNotice error={purchase.error} />
      {purchase.data === 'awaitingPayment' && (
        <Notice message="The store is waiting for payment or approval. Your credits arrive after that." />
      )}
      {packs.isPaused && !packs.data ? (
        <Text variant="small">Packs can be bought once you are back online.</Text>
      ) : (
        <QueryState query={packs}>
          {(offered) =>
            offered.length === 0 ? (
              <Notice tone="warning" message="The store has no packs to offer. Try again later." />
            ) : (
              offered.map((pack) => (
                <ListRow
                  key={pack.id}
                  title={creditsText(pack.credits)}
                  subtitle={pack.price}
                  leading={<IconWell icon={Coins} size={42} />}
                  disabled={!online}
                  onPress={() => choose(pack)}
                />
              ))
            )
          }
        </QueryState>
      )}
    </>
  );
}
