import { execFileSync } from 'node:child_process';

// The config after every plugin has had its say, as a native build would get it.
const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  cwd: __dirname,
});
const { ios, android } = JSON.parse(output.toString());

it('explains each permission in Triplicate’s own words', () => {
  const ownWords = expect.stringMatching(/^Triplicate /);

  expect(ios.infoPlist).toMatchObject({
    NSCameraUsageDescription: ownWords,
    NSPhotoLibraryUsageDescription: ownWords,
    NSMicrophoneUsageDescription: ownWords,
    NSSpeechRecognitionUsageDescription: ownWords,
  });
});

it('asks Android for the microphone', () => {
  expect(android.permissions).toContain('android.permission.RECORD_AUDIO');
});

it('allows no plain HTTP to the internet on iOS', () => {
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});
