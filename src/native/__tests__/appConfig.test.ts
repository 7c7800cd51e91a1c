import { NativeModules } from 'react-native';
import Config from 'react-native-config';
import { readAppConfig } from '../appConfig';

jest.mock('react-native-config', () => ({}));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);

afterEach(() => jest.restoreAllMocks());

test.each([
  ['http://localhost:8081/index.bundle?platform=ios', 'http://localhost:8000'],
  ['http://10.0.2.2:8081/index.bundle', 'http://10.0.2.2:8000'],
  ['http://192.168.1.20:8081/index.bundle', 'http://192.168.1.20:8000'],
  ['file:///GoingTwice.app/main.jsbundle', 'http://localhost:8000'],
])(
  'a debug build loaded from %s uses the API at %s',
  (scriptURL, expectedUrl) => {
    Config.API_URL = undefined;
    jest
      .spyOn(NativeModules.SourceCode, 'getConstants')
      .mockReturnValue({ scriptURL });

    expect(readAppConfig().apiUrl).toBe(expectedUrl);
  },
);

test.each([true, false])(
  'API_URL is used without its trailing slash when __DEV__ is %s',
  isDebug => {
    jest.replaceProperty(global, '__DEV__', isDebug);
    Config.API_URL = 'https://api.example.com/ ';

    expect(readAppConfig().apiUrl).toBe('https://api.example.com');
  },
);

test.each([undefined, '', 'http://api.example.com', 'api.example.com'])(
  'a release build rejects the API_URL %p',
  apiUrl => {
    jest.replaceProperty(global, '__DEV__', false);
    Config.API_URL = apiUrl;

    expect(readAppConfig).toThrow('A release build requires an https API_URL');
  },
);
