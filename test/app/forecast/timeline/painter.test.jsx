import { loadData, Skia } from '@shopify/react-native-skia';
import range from 'lodash/range.js';
import { createPainter } from '../../../../app/forecast/timeline/painter.js';

const SIZE = 40;
const CENTER = { x: SIZE / 2, y: SIZE / 2, color: '#000000' };

let font;

beforeAll(async () => {
    font = Skia.Font(await loadData(), 12);
});

/** Rasterises a drawing and returns the number of opaque pixels in each pixel column. */
function countColumnPixels(drawShape) {
    const surface = Skia.Surface.Make(SIZE, SIZE);
    drawShape(createPainter(surface.getCanvas(), { strong: font }));
    const pixels = surface.makeImageSnapshot().readPixels();
    const isOpaque = (x, y) => pixels[(y * SIZE + x) * 4 + 3] > 127;
    return range(SIZE).map((x) => range(SIZE).filter((y) => isOpaque(x, y)).length);
}

test('the arrow of a wind from 270° narrows to a tip on the right', () => {
    const counts = countColumnPixels((painter) => painter.drawArrow({ ...CENTER, fromDeg: 270 }));
    expect(counts[CENTER.x + 3]).toBeGreaterThan(0);
    expect(counts[CENTER.x + 3]).toBeLessThan(counts[CENTER.x - 4]);
});

test('text is centred on x', () => {
    const counts = countColumnPixels((painter) => painter.drawText('888', CENTER));
    const middleX = (counts.findIndex(Boolean) + counts.findLastIndex(Boolean) + 1) / 2;
    expect(Math.abs(middleX - CENTER.x)).toBeLessThanOrEqual(1);
});
