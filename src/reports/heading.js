// What a report says about itself: its title, its period and filters, and its file names.
import { collapseWhitespace } from '../domain/search';
import { getPeriodLabel } from '../i18n/labels';

// At 4 bytes a character, this keeps a file name within the 255 bytes of Android and iOS.
const MAX_SUBJECT_LENGTH = 40;
// What Windows or a phone forbids in a file name, and the marks that reorder text.
// eslint-disable-next-line no-control-regex
const FORBIDDEN_CHARACTERS = /[\\/:*?"<>|\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069]/g;

function toFileNamePart(text) {
    const characters = Array.from(collapseWhitespace(text.replace(FORBIDDEN_CHARACTERS, ' ')));
    return characters.slice(0, MAX_SUBJECT_LENGTH).join('').trim();
}

/** `names` is `{ site, project, worker }`, each set if the request filters by it. */
export function createHeading({ t, formatters }, { request, period, names, createdAt }) {
    const { type, cashType, siteId } = request;
    const periodLabel = getPeriodLabel(t, formatters, period);
    const details = [
        [t('common.worker'), names.worker],
        [t('common.site'), siteId === null ? t('common.allSites') : names.site],
        [t('common.project'), names.project],
        [t('reports.columns.type'), cashType && t(`terms.cashType.${cashType}`)],
        [t('common.period'), periodLabel],
    ];
    const subject = [names.worker, names.site, names.project].filter(Boolean).join(' ');
    return {
        title: t(`reports.types.${type}.title`),
        details: details.filter(([, value]) => value).map(([label, value]) => ({ label, value })),
        createdText: t('reports.print.created', { time: formatters.formatDateTime(createdAt) }),
        orientation: type === 'workerStatement' ? 'portrait' : 'landscape',
        baseName: [t(`reports.types.${type}.name`), toFileNamePart(subject), periodLabel]
            .filter(Boolean)
            .join(' - '),
    };
}

/** Returns the heading of one file of a report, with its `fileName`. */
export function createFileHeading({ t }, heading, { format, fileNumber, fileCount }) {
    if (fileCount === 1) {
        return { ...heading, fileName: `${heading.baseName}.${format}` };
    }
    const paddedNumber = String(fileNumber).padStart(String(fileCount).length, '0');
    const fileLabel = t('reports.print.file');
    const value = t('reports.print.fileOfCount', { fileNumber, fileCount });
    return {
        ...heading,
        details: [...heading.details, { label: fileLabel, value }],
        fileName: `${heading.baseName} - ${fileLabel} ${paddedNumber}.${format}`,
    };
}
