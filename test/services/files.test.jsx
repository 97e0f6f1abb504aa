import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { fileService } from '../../services/files.js';

jest.mock('expo-document-picker');
jest.mock('expo-sharing');

test('a cancelled picker gives null', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await fileService.pickFile()).toBeNull();
});

test('a second export replaces the first, and reads back as UTF-8', async () => {
    await fileService.shareCsvFile({ name: 'log.csv', text: 'Supertubos' });
    await fileService.shareCsvFile({ name: 'log.csv', text: 'Nazaré' });
    const [uri] = shareAsync.mock.lastCall;
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'log.csv', uri }] });
    const file = await fileService.pickFile();
    expect(await file.readText()).toBe('Nazaré');
});
