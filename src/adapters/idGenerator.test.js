/* global crypto */
import { idGenerator } from './idGenerator';

afterEach(jest.restoreAllMocks);

it('generates distinct identifiers that sort in creation order', () => {
    const ids = Array.from({ length: 1000 }, idGenerator.generateId);

    expect([...new Set(ids)].sort()).toEqual(ids);
});

it('encodes 32 bytes of the secure generator as 64 hexadecimal digits', () => {
    jest.spyOn(crypto, 'getRandomValues').mockImplementation((bytes) => bytes.fill(0x0a));

    expect(idGenerator.generateKey()).toBe('0a'.repeat(32));
});

it('generates a new key on each call', () => {
    expect(idGenerator.generateKey()).not.toBe(idGenerator.generateKey());
});
