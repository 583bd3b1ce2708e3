import { useQuery } from '@tanstack/react-query';

import { serverInfoSchema } from '#contract';
import { request } from '@/api/client';

export function useServerInfo() {
  return useQuery({
    queryKey: ['server info'],
    queryFn: () => request(serverInfoSchema, { url: '/info' }),
  });
}
