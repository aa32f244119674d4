import fs from 'node:fs';

import { screen } from '@testing-library/react-native';

import { createTestAdapters } from '../../test/support/createLedger';
import { renderApp } from '../../test/support/renderApp';

it('removes the exports of an earlier launch', async () => {
    const adapters = createTestAdapters();
    const exportPath = await adapters.fileStore.createExportPath('report.pdf');
    fs.writeFileSync(exportPath, 'report');

    await renderApp({ adapters });

    expect(fs.existsSync(exportPath)).toBe(false);
});

it('says so when the exports cannot be removed', async () => {
    const adapters = createTestAdapters();
    adapters.fileStore.removeExports = () => Promise.reject(new Error('disk I/O error'));

    await renderApp({ adapters });

    expect(screen.getByText('Old export files were not removed')).toBeOnTheScreen();
});
