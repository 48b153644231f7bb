import { loadPlatformModule } from './support/nativeModules';

test('has no Matter intent', () => {
  expect(loadPlatformModule('matterSetup').startMatterSetup).toBeNull();
});

test('has no system colours', () => {
  expect(loadPlatformModule('systemColors').readSystemColors()).toBeNull();
});
