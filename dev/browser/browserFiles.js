import { getDocumentAsync } from 'expo-document-picker';

export const browserFileService = {
    async pickFile() {
        const result = await getDocumentAsync({ base64: false });
        if (result.canceled) {
            return null;
        }
        const [{ file }] = result.assets;
        return { name: file.name, sizeBytes: file.size, readText: () => file.text() };
    },

    async shareCsvFile({ name, text }) {
        const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
        Object.assign(document.createElement('a'), { href, download: name }).click();
    },
};
