import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { printer } from './printer';

jest.mock('expo-print', () => ({
  Orientation: { portrait: 'portrait', landscape: 'landscape' },
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
}));

const DOCUMENT = { html: '<p>Report</p>', orientation: 'portrait' } as const;
const RENDERED_URI = new File(Paths.cache, 'rendered.pdf').uri;

function mockPrintFailure(code: string) {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async ({ html = '' } = {}) => {
    await new File(RENDERED_URI).write(html);
    return { uri: RENDERED_URI, numberOfPages: 1 };
  });
});

it.each([
  ['portrait', 595, 842],
  ['landscape', 842, 595],
] as const)('renders A4 %s', async (orientation, width, height) => {
  await printer.createPdf({ ...DOCUMENT, orientation }, 'Report.pdf');

  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width, height }));
});

it("renders without the system's font scale", async () => {
  await printer.createPdf(DOCUMENT, 'Report.pdf');

  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ textZoom: 100 }));
});

it('gives a PDF a file URI with a readable name', async () => {
  const { uri } = await printer.createPdf(DOCUMENT, 'Daily report.pdf');

  expect(uri).toMatch(/^file:.*\/Daily%20report\.pdf$/);
});

it('replaces an earlier PDF of the same name', async () => {
  await printer.createPdf(DOCUMENT, 'Report.pdf');

  const { uri } = await printer.createPdf({ ...DOCUMENT, html: 'corrected' }, 'Report.pdf');

  expect(await new File(uri).text()).toBe('corrected');
});

it('prints the rendered file in its orientation', async () => {
  await printer.printDocument({ ...DOCUMENT, orientation: 'landscape' });

  expect(printAsync).toHaveBeenCalledWith({ uri: RENDERED_URI, orientation: 'landscape' });
});

it('resolves when the user cancels the dialog on iOS', async () => {
  mockPrintFailure('ERR_PRINT_INCOMPLETE');

  await expect(printer.printDocument(DOCUMENT)).resolves.toBeUndefined();
});

it('rejects when the print job fails', async () => {
  mockPrintFailure('ERR_PRINTING_JOB_FAILED');

  await expect(printer.printDocument(DOCUMENT)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
