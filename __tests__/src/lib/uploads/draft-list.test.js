import { setImmediate } from 'node:timers/promises';
import { getDefaultKind } from '../../../../src/lib/uploads/default-kind';
import {
  createDraftList,
  toUpload,
} from '../../../../src/lib/uploads/draft-list';
import { getCompressedSize } from '../../../../src/lib/uploads/photo-size';
import { createSavedDrafts } from '../../../../src/lib/uploads/saved-drafts';
import { TestDevice } from '../../../support/app/test-device';

const MEBIBYTE = 1024 * 1024;

let device;
let draftList;

async function openDraftList(applicantId = 'priya') {
  const services = device.createServices();
  const savedDrafts = createSavedDrafts(services);
  await savedDrafts.loadRecords();
  draftList = createDraftList(
    services,
    { id: applicantId, type: 'payg' },
    savedDrafts,
  );
}

beforeEach(async () => {
  device = new TestDevice();
  await openDraftList();
});

const buildPdf = (fileName, sizeBytes = 100) => ({
  fileName,
  bytes: Buffer.alloc(sizeBytes, '%PDF-1.7 '),
});
const buildJpeg = text => ({
  bytes: Buffer.from(`\xff\xd8\xff${text}`, 'latin1'),
});

async function pickFiles(files) {
  device.selectFiles(files);
  await draftList.pickFiles();
  return draftList.getState();
}

async function photographPages([firstText, ...laterTexts]) {
  device.selectFiles([buildJpeg(firstText)]);
  await draftList.takePhoto();
  const [{ id }] = draftList.getState().drafts;
  for (const [index, text] of laterTexts.entries()) {
    device.selectFiles([buildJpeg(text)]);
    await draftList.photographPage(id, index + 1);
  }
  return id;
}

function readPageTexts() {
  return draftList
    .getState()
    .drafts[0].parts.map(({ uri }) =>
      device.files.temporaryFiles.get(uri).subarray(3).toString(),
    );
}

describe('picked files', () => {
  test('accepts exactly 20 MB and refuses one byte more', async () => {
    const state = await pickFiles([
      buildPdf('Exact.pdf', 20 * MEBIBYTE),
      buildPdf('Over.pdf', 20 * MEBIBYTE + 1),
    ]);

    expect(state).toMatchObject({
      drafts: [{ title: 'Exact.pdf' }],
      refusedFiles: [{ title: 'Over.pdf', refusal: 'tooLarge' }],
    });
  });

  test('refuses the eleventh file by name and keeps ten', async () => {
    const state = await pickFiles(
      Array.from({ length: 11 }, (_, index) => buildPdf(`${index + 1}.pdf`)),
    );

    expect(state.drafts).toHaveLength(10);
    expect(state.refusedFiles).toMatchObject([
      { title: '11.pdf', refusal: 'tooMany' },
    ]);
  });

  test.each([
    ['unsupported', 'PK a Word file'],
    ['unreadable', ''],
  ])(
    'refuses a file as %s by its bytes, whatever its name',
    async (refusal, text) => {
      const state = await pickFiles([
        { fileName: 'Payslip.pdf', bytes: Buffer.from(text) },
      ]);

      expect(state.refusedFiles).toMatchObject([{ refusal }]);
    },
  );

  test('uses the compressed copy of a photo when it is smaller', async () => {
    device.capture.compressPhoto.mockImplementation(async () =>
      device.files.addTemporaryFile('tiny'),
    );

    const state = await pickFiles([
      { fileName: 'Scan.jpg', ...buildJpeg('a large photo') },
    ]);

    expect(state.drafts).toMatchObject([
      { isCompressed: true, parts: [{ sizeBytes: 4 }] },
    ]);
  });

  test('leaves no temporary file after it is cleared', async () => {
    await pickFiles([
      buildPdf('Payslip.pdf'),
      buildJpeg('photo'),
      { fileName: 'Notes.txt', bytes: Buffer.from('notes') },
    ]);

    draftList.clear();

    expect(device.files.temporaryFiles.size).toBe(0);
  });
});

describe('camera pages', () => {
  test('make one document', async () => {
    await photographPages(['A', 'B']);

    expect(draftList.getState().drafts.map(toUpload)).toMatchObject([
      { fileName: 'Photo 1.pdf', parts: [{}, {}] },
    ]);
  });

  test('a retake replaces its page', async () => {
    const id = await photographPages(['A', 'blurred', 'C']);
    device.selectFiles([buildJpeg('B')]);

    await draftList.photographPage(id, 1);

    expect(readPageTexts()).toEqual(['A', 'B', 'C']);
  });

  test('a cancelled retake keeps the page', async () => {
    const id = await photographPages(['A', 'B']);

    await draftList.photographPage(id, 1);

    expect(readPageTexts()).toEqual(['A', 'B']);
  });

  test('can be reordered', async () => {
    draftList.movePage(await photographPages(['A', 'C', 'B']), 2, 1);

    expect(readPageTexts()).toEqual(['A', 'B', 'C']);
  });

  test('removing the only page removes the document', async () => {
    draftList.removePage(await photographPages(['A']), 0);

    expect(draftList.getState().drafts).toEqual([]);
  });

  test('a page that takes the document past 20 MB is refused', async () => {
    await photographPages([
      'A'.repeat(11 * MEBIBYTE),
      'B'.repeat(10 * MEBIBYTE),
    ]);

    expect(draftList.getState().refusedFiles).toMatchObject([
      { title: 'Page 2', refusal: 'documentFull' },
    ]);
  });
});

describe('after the app is killed', () => {
  beforeEach(async () => {
    await photographPages(['A', 'B']);
    await setImmediate();
  });

  afterEach(() => jest.restoreAllMocks());

  test('camera pages are restored in order', async () => {
    await openDraftList();

    expect(readPageTexts()).toEqual(['A', 'B']);
  });

  test('another applicant starts with no drafts', async () => {
    await openDraftList('tom');

    expect(draftList.getState().drafts).toEqual([]);
  });

  test('a new photo gets an unused title', async () => {
    await openDraftList();

    const { drafts } = await pickFiles([buildJpeg('C')]);

    expect(drafts).toMatchObject([{ title: 'Photo 1' }, { title: 'Photo 2' }]);
  });

  test('only a draft with a file that the system purged is dropped', async () => {
    const { drafts } = await pickFiles([buildPdf('Payslip.pdf')]);
    await setImmediate();
    device.files.temporaryFiles.delete(drafts[1].parts[0].uri);

    await openDraftList();

    expect(draftList.getState().drafts).toMatchObject([{ title: 'Photo 1' }]);
  });

  test('pages older than 24 hours are deleted', async () => {
    const laterTimeMs = Date.now() + 25 * 3_600_000;
    jest.spyOn(Date, 'now').mockReturnValue(laterTimeMs);

    await openDraftList();

    expect(device.files.temporaryFiles.size).toBe(0);
  });
});

test.each([
  ['PaySlip_2026-11-29.pdf', 'soleTrader', 'payslip'],
  ['NAB pay advice.pdf', 'payg', 'payslip'],
  ['Savings Oct–Dec.pdf', 'payg', 'bankStatement'],
  ['eStatement20261130.pdf', 'payg', 'bankStatement'],
  ['Salary account.pdf', 'payg', 'bankStatement'],
  ['NOA2026.pdf', 'payg', 'taxReturn'],
  ['ATO income statement.pdf', 'payg', 'other'],
  ['P&L 2026.pdf', 'soleTrader', 'other'],
  ['Noah Banks.pdf', 'payg', 'payslip'],
  ['IMG_0042.jpg', 'soleTrader', 'taxReturn'],
])(
  'the default kind of %s for a %s applicant is %s',
  (fileName, applicantType, expectedKind) => {
    expect(getDefaultKind(fileName, applicantType)).toBe(expectedKind);
  },
);

test.each([
  [3024, 4032, { width: 1800, height: 2400 }],
  [1200, 1600, { width: 1200, height: 1600 }],
  [1170, 8000, { width: 1170, height: 8000 }],
])('a %i × %i image is uploaded at %j', (width, height, expectedSize) => {
  expect(getCompressedSize({ width, height })).toEqual(expectedSize);
});
