import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const fileService = {
    /** Resolves to `{ name, sizeBytes, readText }`, or null when the user cancels. */
    async pickFile() {
        // Providers label CSV files with many MIME types, so a type filter would hide valid files.
        const result = await getDocumentAsync({ copyToCacheDirectory: true });
        if (result.canceled) {
            return null;
        }
        const [{ name, uri }] = result.assets;
        const file = new File(uri);
        return {
            name,
            sizeBytes: file.size,
            readText: async () => new TextDecoder().decode(await file.bytes()),
        };
    },

    async shareCsvFile({ name, text }) {
        const file = new File(Paths.cache, name);
        file.create({ overwrite: true });
        file.write(text);
        await shareAsync(file.uri, {
            mimeType: 'text/csv',
            UTI: 'public.comma-separated-values-text',
        });
    },
};
