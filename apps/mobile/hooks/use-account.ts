import { useMutation, useQuery } from '@tanstack/react-query';

import { accountSchema, recoveryCodeSchema } from '#contract';
import { http, request } from '@/api/client';
import { queryClient } from '@/api/query-client';

import { forgetAccount } from './use-session';

const accountKey = ['account'];

export function useAccount() {
  return useQuery({
    queryKey: accountKey,
    queryFn: () => request(accountSchema, { url: '/account' }),
  });
}

export function useMakeRecoveryCode() {
  return useMutation({
    mutationFn: () =>
      request(recoveryCodeSchema, { method: 'POST', url: '/account/recovery-code' }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: accountKey }),
  });
}

export function useDeleteAccount() {
  return useMutation({ mutationFn: () => http.delete('/account'), onSuccess: forgetAccount });
}
