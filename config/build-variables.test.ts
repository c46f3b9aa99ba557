import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { readBuildVariables, VARIABLE_NAMES } from './build-variables';

const OWNER_VALUES = {
  APPLICATION_ID: 'org.example.calculator',
  COMMUNITY_URL: 'https://example.org/chat',
  PRIVACY_POLICY_URL: 'https://example.org/privacy',
  TUTORIAL_BASE_URL: 'https://example.org/videos/',
  REMOVE_ADS_PRODUCT_ID: 'calculator.remove_ads',
  ADMOB_IOS_APP_ID: 'ca-app-pub-0000000000000000~0000000001',
  ADMOB_ANDROID_APP_ID: 'ca-app-pub-0000000000000000~0000000002',
  ADMOB_IOS_BANNER_ID: 'ca-app-pub-0000000000000000/0000000003',
  ADMOB_ANDROID_BANNER_ID: 'ca-app-pub-0000000000000000/0000000004',
};

const PRODUCTION_ENVIRONMENT = { ...OWNER_VALUES, EAS_BUILD_PROFILE: 'production' };

describe('a production build', () => {
  test('uses the supplied values', () => {
    expect(readBuildVariables(PRODUCTION_ENVIRONMENT)).toEqual(OWNER_VALUES);
  });

  test.each(Object.keys(OWNER_VALUES))('fails without %s', (name) => {
    const environment = { ...PRODUCTION_ENVIRONMENT, [name]: undefined };

    expect(() => readBuildVariables(environment)).toThrow(`${name} is required in a production build`);
  });

  test('names all blank variables in one error', () => {
    const environment = { ...PRODUCTION_ENVIRONMENT, APPLICATION_ID: '', ADMOB_IOS_APP_ID: ' ' };

    expect(() => readBuildVariables(environment)).toThrow(/APPLICATION_ID is .*\nADMOB_IOS_APP_ID is /);
  });

  test.each([
    ['COMMUNITY_URL', 'http://example.org/chat'],
    ['PRIVACY_POLICY_URL', 'http://example.org/privacy'],
    ['TUTORIAL_BASE_URL', 'http://example.org/videos/'],
    ['TUTORIAL_BASE_URL', 'example.org/videos/'],
    ['APPLICATION_ID', 'org.example.trig-calculator'],
    ['REMOVE_ADS_PRODUCT_ID', 'Remove ads'],
    ['ADMOB_IOS_APP_ID', OWNER_VALUES.ADMOB_IOS_BANNER_ID],
    ['ADMOB_ANDROID_BANNER_ID', OWNER_VALUES.ADMOB_ANDROID_APP_ID],
  ])('rejects %s=%s', (name, value) => {
    const environment = { ...PRODUCTION_ENVIRONMENT, [name]: value };

    expect(() => readBuildVariables(environment)).toThrow(`${name} must be`);
  });

  test.each(['https://example.org/videos', ' https://example.org/videos/\n'])(
    'normalizes the tutorial base URL %j',
    (value) => {
      const variables = readBuildVariables({ ...PRODUCTION_ENVIRONMENT, TUTORIAL_BASE_URL: value });

      expect(variables.TUTORIAL_BASE_URL).toBe('https://example.org/videos/');
    },
  );
});

describe('a development build', () => {
  test('falls back to test ids and example.com', () => {
    expect(readBuildVariables({ COMMUNITY_URL: '' })).toMatchObject({
      COMMUNITY_URL: 'https://example.com/community',
      ADMOB_ANDROID_APP_ID: 'ca-app-pub-3940256099942544~3347511713',
    });
  });

  test('accepts an HTTP tutorial host', () => {
    const variables = readBuildVariables({ TUTORIAL_BASE_URL: 'http://localhost:8081/tutorials/' });

    expect(variables.TUTORIAL_BASE_URL).toBe('http://localhost:8081/tutorials/');
  });
});

test('.env.example lists every variable', () => {
  const exampleEnvironment = parseEnv(readFileSync('.env.example', 'utf8'));

  expect(Object.keys(exampleEnvironment)).toEqual(expect.arrayContaining(VARIABLE_NAMES));
});
