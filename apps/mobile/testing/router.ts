/** Use as `jest.mock('expo-router', () => require('@/testing/router'))`. */
export { useNavigation } from '@react-navigation/native';

export const router = {
  push: jest.fn(),
  replace: jest.fn(),
  navigate: jest.fn(),
  dismissTo: jest.fn(),
  setParams: jest.fn(),
  back: jest.fn(),
  canGoBack: () => true,
};

export const route = { params: {}, pathname: '/' };
export const useLocalSearchParams = () => route.params;
export const usePathname = () => route.pathname;

afterEach(() => {
  Object.assign(route, { params: {}, pathname: '/' });
  jest.clearAllMocks();
});
