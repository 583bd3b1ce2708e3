import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { secrets } from '@/utils/device/secrets';

/** The address that the seller typed or scanned; empty until then. */
export const useServerSetting = create<{ address: string }>()(
  persist(() => ({ address: '' }), { name: 'server', storage: createJSONStorage(() => secrets) }),
);
