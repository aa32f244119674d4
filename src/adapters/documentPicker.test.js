import { NativeModules } from 'react-native';

import { documentPicker } from './documentPicker';

jest.mock('react-native/Libraries/BatchedBridge/NativeModules', () => {
    const nativeModules = jest.requireActual('@react-native/jest-preset/jest/mocks/NativeModules');
    nativeModules.default.RNDocumentPicker = { pick: jest.fn(), keepLocalCopy: jest.fn() };
    return nativeModules;
});

const { pick, keepLocalCopy } = NativeModules.RNDocumentPicker;
const uri = 'content://downloads/7';

describe('pickFile', () => {
    it('resolves the name and size of the picked file', async () => {
        pick.mockResolvedValue([{ uri, name: 'a.kalfa', size: 4096 }]);

        expect(await documentPicker.pickFile()).toEqual({ uri, name: 'a.kalfa', byteCount: 4096 });
    });

    it('accepts a provider that reports neither name nor size', async () => {
        pick.mockResolvedValue([{ uri, name: null, size: null }]);

        expect(await documentPicker.pickFile()).toEqual({ uri, name: '', byteCount: null });
    });

    it("imports the file, so that the user's own is never moved", async () => {
        pick.mockResolvedValue([{ uri }]);

        await documentPicker.pickFile();

        expect(pick).toHaveBeenLastCalledWith(expect.objectContaining({ mode: 'import' }));
    });

    it('resolves null if the user cancels', async () => {
        pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

        expect(await documentPicker.pickFile()).toBeNull();
    });

    it('rejects on any other failure', async () => {
        pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

        await expect(documentPicker.pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
    });
});

describe('copyToCache', () => {
    it('resolves the decoded path of the copy', async () => {
        keepLocalCopy.mockResolvedValue([
            { status: 'success', localUri: 'file:///My%20Caches/picked.kalfa' },
        ]);

        expect(await documentPicker.copyToCache({ uri }, 'picked.kalfa')).toBe(
            '/My Caches/picked.kalfa',
        );
    });

    it('rejects with the cause of a failed copy', async () => {
        keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'write failed: ENOSPC' }]);

        await expect(documentPicker.copyToCache({ uri }, 'picked.kalfa')).rejects.toThrow('ENOSPC');
    });
});
