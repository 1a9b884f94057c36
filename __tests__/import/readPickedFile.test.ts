import {createFakeFileSystem} from '../../dev/fakes/fakeFileSystem';
import {createFakePickedFile} from '../../dev/fakes/fakePickedFile';
import {BYTES_PER_MEGABYTE} from '../../src/config/limits';
import {loadMergePreview} from '../../src/features/import/utils/loadMergePreview';
import {readPickedFile} from '../../src/features/import/utils/readPickedFile';
import {translateMessage} from '../../src/i18n/messages';
import {createTranslator} from '../../src/i18n/translation';
import {getUserMessage} from '../../src/shared/utils/errors';
import {createBackupText} from '../../test/mergeSupport';
import {openTestDatabase} from '../../test/testDatabase';

const PROPERTY_LIST = 'Bairro;Rua;Número;Quadra\nCentro;Rua São João;1;7';
const t = createTranslator('en');

let fileSystem;

beforeEach(() => {
  fileSystem = createFakeFileSystem();
});

function buildFile(name, content = PROPERTY_LIST, overrides = {}) {
  return {...createFakePickedFile(fileSystem, name, new Blob([content])), ...overrides};
}

function readErrorText(file) {
  return readPickedFile(fileSystem, file).catch(error =>
    translateMessage(t, getUserMessage(error)),
  );
}

describe('size limits', () => {
  it.each([
    ['backup.json', 100],
    ['visits.csv', 100],
    ['list.XLSX', 5],
  ])(
    'refuse %s past %d MB within a second, with no copy',
    async (name, limitMb) => {
      const sizeBytes = limitMb * BYTES_PER_MEGABYTE + 1;
      const file = buildFile(name, '', {sizeBytes, copyToCache: jest.fn()});

      expect(await readErrorText(file)).toBe(`This file is over the limit of ${limitMb} MB.`);
      expect(file.copyToCache).not.toHaveBeenCalled();
    },
    1000,
  );

  it('apply to the copy when the provider reports no size', async () => {
    jest.spyOn(fileSystem, 'getFileSize').mockResolvedValue(101 * BYTES_PER_MEGABYTE);

    const errorText = await readErrorText(buildFile('a.csv', PROPERTY_LIST, {sizeBytes: null}));

    expect(errorText).toBe('This file is over the limit of 100 MB.');
  });

  it('also bound the sum of the files of one import', async () => {
    const file = buildFile('a.csv', PROPERTY_LIST, {sizeBytes: 60 * BYTES_PER_MEGABYTE});

    const {files} = await loadMergePreview(await openTestDatabase(), fileSystem, [file, file]);

    expect(files).toMatchObject([
      {source: {kind: 'PROPERTIES'}},
      {rejection: {key: 'fileImport.errors.batchTooLarge'}},
    ]);
  });
});

describe('readPickedFile', () => {
  it.each([
    ['latin1.csv', Buffer.from(PROPERTY_LIST, 'latin1'), /save it as “CSV UTF-8”/],
    ['utf16.txt', Buffer.from(`\ufeff${PROPERTY_LIST}`, 'utf16le'), /save it as “CSV UTF-8”/],
    ['photo.jpg', Buffer.from([0xff, 0xd8, 0xff, 0xe0]), /cannot read this type of file/],
    ['other.json', '[1, 2]', /not a Tubito backup/],
    ['empty.json', '', /is empty/],
  ])('names the cause for %s', async (name, content, expectedText) => {
    expect(await readErrorText(buildFile(name, content))).toMatch(expectedText);
  });

  it.each([
    ['the provider is offline', /could not be opened/],
    ['ENOSPC', /out of storage/],
  ])('names the cause when the copy fails with "%s"', async (errorMessage, expectedText) => {
    const copyToCache = () => Promise.reject(new Error(errorMessage));

    const errorText = await readErrorText(buildFile('a.csv', PROPERTY_LIST, {copyToCache}));

    expect(errorText).toMatch(expectedText);
  });

  it('recognises a backup that has lost its extension', async () => {
    const file = buildFile('DOC-20270309-WA0001', await createBackupText(await openTestDatabase()));

    expect(await readPickedFile(fileSystem, file)).toMatchObject({kind: 'BACKUP'});
  });

  it.each([PROPERTY_LIST, ''])('deletes its copy of %j', async content => {
    await Promise.allSettled([readPickedFile(fileSystem, buildFile('a.csv', content))]);

    expect(fileSystem.listPaths()).toEqual([]);
  });
});
