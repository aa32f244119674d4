import { shareSheet } from './shareSheet';

const mockOpen = jest.fn();

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
    const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
    const shareModule = { getConstants: () => ({}), open: (options) => mockOpen(options) };
    return {
        ...registry,
        getEnforcing: (name) => (name === 'RNShare' ? shareModule : registry.getEnforcing(name)),
    };
});

beforeEach(() => mockOpen.mockReset().mockResolvedValue({ success: true }));

it('passes each path as an encoded file URL', async () => {
    const paths = ['/cache/Şantiye #1.pdf', '/cache/100%.pdf'];

    await shareSheet.shareFiles({ paths, mimeType: 'application/pdf', title: 'Kasa' });

    expect(mockOpen.mock.calls[0][0]).toMatchObject({
        urls: ['file:///cache/%C5%9Eantiye%20%231.pdf', 'file:///cache/100%25.pdf'],
        type: 'application/pdf',
        subject: 'Kasa',
    });
});

it('shares text as the message', async () => {
    expect(await shareSheet.shareText('Ali')).toBe(true);
    expect(mockOpen.mock.calls[0][0].message).toBe('Ali');
});

it('resolves false when the user cancels', async () => {
    mockOpen.mockResolvedValue({ success: false });

    expect(await shareSheet.shareFiles({ paths: ['/cache/a.pdf'] })).toBe(false);
});

it('rejects when the share sheet fails', async () => {
    mockOpen.mockRejectedValue(new Error('not_available'));

    await expect(shareSheet.shareText('Ali')).rejects.toThrow('not_available');
});
