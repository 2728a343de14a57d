import buildAppConfig from '../../app.config';

const PRODUCTION_ENVIRONMENT = {
  APP_VARIANT: '',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  ANDROID_GOOGLE_MAPS_API_KEY: 'android-key',
  IOS_GOOGLE_MAPS_API_KEY: 'ios-key',
};

function buildConfigWith(overrides = {}) {
  Object.assign(process.env, PRODUCTION_ENVIRONMENT, overrides);
  return buildAppConfig();
}

describe('a production build', () => {
  it.each(['EXPO_PUBLIC_API_URL', 'ANDROID_GOOGLE_MAPS_API_KEY', 'IOS_GOOGLE_MAPS_API_KEY'])(
    'fails without %s',
    (name) => {
      expect(() => buildConfigWith({ [name]: '' })).toThrow(`${name} is not set`);
    },
  );

  it.each(['http://api.example.com', 'api.example.com', 'https://'])(
    'fails with the API address %s',
    (apiUrl) => {
      expect(() => buildConfigWith({ EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
        `EXPO_PUBLIC_API_URL is "${apiUrl}", expected an https:// URL`,
      );
    },
  );

  it('is what an unknown APP_VARIANT selects', () => {
    expect(buildConfigWith({ APP_VARIANT: 'staging' }).android.package).toBe('de.lagepunkt.app');
  });

  it('allows no cleartext HTTP', () => {
    expect(buildConfigWith().ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });
});

describe('a development build', () => {
  it('has its own name and bundle id', () => {
    expect(buildConfigWith({ APP_VARIANT: 'development' })).toMatchObject({
      name: 'Lagepunkt Dev',
      ios: { bundleIdentifier: 'de.lagepunkt.app.dev' },
      android: { package: 'de.lagepunkt.app.dev' },
    });
  });

  it('tells the app which platforms have a Google Maps key', () => {
    const config = buildConfigWith({ APP_VARIANT: 'development', ANDROID_GOOGLE_MAPS_API_KEY: '' });

    expect(config.extra.platformsWithGoogleMapsKey).toEqual(['ios']);
  });
});
