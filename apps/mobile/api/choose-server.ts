import axios from 'axios';

import { Refusal, serverInfoSchema } from '#contract';
import { useServerSetting } from '@/store/server-setting';
import { serverAddressSchema } from '@/validation/server-address';

import { probeServer } from './connection';

const LOOK_FOR_MS = 5000;

/** Keeps an address only once our kind of server has answered at it. */
export async function chooseServer(typed: string): Promise<void> {
  const address = serverAddressSchema.parse(typed);
  const reply = await axios
    .get<unknown>(`${address}/info`, { timeout: LOOK_FOR_MS })
    .catch(() => null);
  if (!serverInfoSchema.safeParse(reply?.data).success) {
    throw new Refusal('no_server', 'No photo server answers there. Is this phone on its network?');
  }
  useServerSetting.setState({ address });
  await probeServer();
}
