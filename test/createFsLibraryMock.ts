/** The part of react-native-fs that the native adapters call. */
export function createFsLibraryMock() {
  const methodNames = [
    'appendFile',
    'exists',
    'getFSInfo',
    'mkdir',
    'moveFile',
    'readDir',
    'readFile',
    'stat',
    'unlink',
    'writeFile',
  ];
  return {
    CachesDirectoryPath: '/app/cache',
    DocumentDirectoryPath: '/app/files',
    ...Object.fromEntries(methodNames.map(name => [name, jest.fn()])),
  };
}
