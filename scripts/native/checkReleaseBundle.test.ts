import {findBundleProblems} from './checkReleaseBundle';

test.each(['dev/phone.ts', 'test/fakes/createFakeNotifier.ts'])(
  'rejects a bundle that holds %s',
  sourcePath => {
    expect(findBundleProblems(['index.js', sourcePath], 1)).toEqual([
      `${sourcePath} is in the release bundle`,
    ]);
  },
);

test("accepts a library's own dev directory", () => {
  expect(findBundleProblems(['node_modules/example/dev/index.js'], 1)).toEqual(
    [],
  );
});

test('rejects bytecode over 10 MB', () => {
  expect(findBundleProblems([], 10_000_001)).toEqual([
    'byteCount 10000001 exceeds MAX_BYTECODE_BYTES 10000000',
  ]);
});
