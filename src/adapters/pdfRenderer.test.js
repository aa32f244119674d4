import BlobUtil from 'react-native-blob-util';
import { generatePDF } from 'react-native-html-to-pdf';

import { pdfRenderer } from './pdfRenderer';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
    fs: {
        dirs: { CacheDir: '/cache' },
        exists: jest.fn(),
        ls: jest.fn(),
        mv: jest.fn(),
        unlink: jest.fn(),
    },
}));

const { fs } = BlobUtil;
const PATH = '/cache/exports/1/a.pdf';
const DOCUMENT = { html: '<p>Ali</p>', orientation: 'landscape' };

beforeEach(() => {
    jest.resetAllMocks();
    generatePDF.mockResolvedValue({ filePath: '/cache/kalfa-print1.pdf' });
    fs.exists.mockResolvedValue(true);
    fs.ls.mockResolvedValue([]);
});

afterEach(() => jest.useRealTimers());

it.each([
    ['portrait', 595, 842],
    ['landscape', 842, 595],
])('prints %s on white A4 with no margin of its own', async (orientation, width, height) => {
    await pdfRenderer.writePdf(PATH, { ...DOCUMENT, orientation });

    expect(generatePDF.mock.calls[0][0]).toMatchObject({
        width,
        height,
        padding: 0,
        bgColor: '#FFFFFF',
        shouldPrintBackgrounds: true,
    });
});

it('moves the printed file to the path', async () => {
    await pdfRenderer.writePdf(PATH, DOCUMENT);

    expect(fs.mv).toHaveBeenCalledWith('/cache/kalfa-print1.pdf', PATH);
});

it('starts a conversion only after the previous one has ended', async () => {
    await Promise.all([pdfRenderer.writePdf(PATH, DOCUMENT), pdfRenderer.writePdf(PATH, DOCUMENT)]);

    expect(generatePDF.mock.invocationCallOrder[1]).toBeGreaterThan(
        fs.mv.mock.invocationCallOrder[0],
    );
});

it('times out when the native module never answers', async () => {
    jest.useFakeTimers();
    generatePDF.mockReturnValue(new Promise(() => {}));

    const result = pdfRenderer.writePdf(PATH, DOCUMENT).catch((error) => error.code);
    await jest.advanceTimersByTimeAsync(45_000);

    expect(await result).toBe('PDF_CONVERSION_TIMEOUT');
});

it('fails when iOS reports a file that it could not write', async () => {
    fs.exists.mockResolvedValue(false);

    await expect(pdfRenderer.writePdf(PATH, DOCUMENT)).rejects.toMatchObject({
        code: 'PDF_WRITE_FAILED',
    });
});

it('removes the partial file of a failed conversion, and nothing else', async () => {
    generatePDF.mockRejectedValue(new Error('PDF write failed'));
    fs.ls.mockResolvedValue(['exports', 'kalfa-print2.pdf']);

    await expect(pdfRenderer.writePdf(PATH, DOCUMENT)).rejects.toThrow('PDF write failed');
    expect(fs.unlink.mock.calls).toEqual([['/cache/kalfa-print2.pdf']]);
});
