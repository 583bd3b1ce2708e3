import axios from 'axios';
import Constants from 'expo-constants';

import { useServerSetting } from '@/store/server-setting';

import { chooseServer } from './choose-server';
import { serverAddress, serverUrl } from './server-address';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

const info = { standIn: false, films: true, largerModel: false, costs: {} };

beforeEach(() => useServerSetting.setState({ address: '' }));

test('a development build looks on the computer that serves its bundle', () => {
  expect(serverAddress()).toBe('');
  Constants.expoConfig.hostUri = '192.168.1.20:8081';
  expect(serverUrl('/media/1')).toBe('http://192.168.1.20:8787/media/1');
});

test.each([
  [' 192.168.1.20:8787 ', 'http://192.168.1.20:8787'],
  ['http://192.168.1.20:8787/', 'http://192.168.1.20:8787'],
  ['studio.local:8787', 'http://studio.local:8787'],
  ['photos.example.com', 'https://photos.example.com'],
])('takes %j as %s', async (typed, address) => {
  jest.spyOn(axios, 'get').mockResolvedValue({ data: info });
  await chooseServer(typed);
  expect(serverAddress()).toBe(address);
});

test('keeps no address that is not our server', async () => {
  jest.spyOn(axios, 'get').mockResolvedValue({ data: '<html>A router</html>' });
  await expect(chooseServer('192.168.1.1')).rejects.toThrow('No photo server answers there');
  await expect(chooseServer('ftp://x y')).rejects.toThrow('Type an address such as');
  expect(useServerSetting.getState().address).toBe('');
});
