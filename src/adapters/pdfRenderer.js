// Prints HTML to an A4 PDF file, through react-native-html-to-pdf.
import { Mutex } from 'async-mutex';
import BlobUtil from 'react-native-blob-util';
import { generatePDF } from 'react-native-html-to-pdf';

import { LedgerError } from '../domain/errors';

const A4_POINTS = {
    portrait: { width: 595, height: 842 },
    landscape: { width: 842, height: 595 },
};
const TEMPORARY_FILE_PREFIX = 'kalfa-print';
// Android rejects with PDF_CONVERSION_TIMEOUT after 30 s. iOS has no timeout of its own.
const TIMEOUT_MS = 45_000;

// The native module holds one conversion. On iOS a second call would take over the first's result.
const mutex = new Mutex();

function generateWithTimeout(options) {
    let timer;
    const timeout = new Promise((_, reject) => {
        const error = new LedgerError('PDF_CONVERSION_TIMEOUT', `no result in ${TIMEOUT_MS} ms`);
        timer = setTimeout(() => reject(error), TIMEOUT_MS);
    });
    return Promise.race([generatePDF(options), timeout]).finally(() => clearTimeout(timer));
}

/** Android creates its file in the cache first, with a random suffix, and keeps it on a failure. */
async function removeTemporaryFiles() {
    const directory = BlobUtil.fs.dirs.CacheDir;
    const fileNames = await BlobUtil.fs.ls(directory);
    for (const fileName of fileNames.filter((name) => name.startsWith(TEMPORARY_FILE_PREFIX))) {
        await BlobUtil.fs.unlink(`${directory}/${fileName}`);
    }
}

async function printToPath(path, { html, orientation }) {
    const { filePath } = await generateWithTimeout({
        html,
        fileName: TEMPORARY_FILE_PREFIX,
        ...A4_POINTS[orientation],
        // Only iOS reads these. The HTML has its own margins, and the default paper is beige.
        padding: 0,
        bgColor: '#FFFFFF',
        shouldPrintBackgrounds: true,
    });
    // iOS ignores a failed write, and resolves with the path all the same.
    if (!(await BlobUtil.fs.exists(filePath))) {
        throw new LedgerError('PDF_WRITE_FAILED', `no file at filePath=${filePath}`);
    }
    await BlobUtil.fs.mv(filePath, path);
}

export const pdfRenderer = {
    /** `document` is `{ html, orientation }`, with the orientation 'portrait' or 'landscape'. */
    writePdf: (path, document) =>
        mutex.runExclusive(() => printToPath(path, document).finally(removeTemporaryFiles)),
};
