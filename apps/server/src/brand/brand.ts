import { neutralBrand, type Brand } from '#contract';

import { getUser } from '../accounts/accounts';
import type { Services } from '../services';

export async function getBrand(services: Services, userId: string): Promise<Brand> {
  return (await getUser(services, userId)).brand ?? neutralBrand;
}
