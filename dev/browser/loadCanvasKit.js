/** Skia's own LoadSkiaWeb imports `fs`, which breaks the phone bundles of the same entry. */
export async function loadCanvasKit() {
    await new Promise((onload, onerror) => {
        document.head.append(
            Object.assign(document.createElement('script'), {
                src: '/canvaskit.js',
                onload,
                onerror,
            }),
        );
    });
    globalThis.CanvasKit = await globalThis.CanvasKitInit({ locateFile: (name) => `/${name}` });
}
