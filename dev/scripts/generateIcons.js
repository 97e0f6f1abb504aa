// Draws the app's icons from one vector mark into assets/.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import initializeCanvasKit from 'canvaskit-wasm';
import { DARK_THEME } from '../../constants/theme.js';
import { ROOT_DIRECTORY } from './processes.js';

/** A breaking wave, as one stroke in a 100 × 100 box. */
const MARK_SVG_PATH =
    'M 17 71 C 38 71 32 29 60 29 C 69 29 76 33 79 41 C 68 37 57 43 57 55 C 57 66 68 71 83 71';

const { accent, onAccent, thumb } = DARK_THEME.colors;

const ICONS = [
    { fileName: 'icon.png', size: 1024, markColor: onAccent, markScale: 1, cornerRadius: 0 },
    { fileName: 'splash-icon.png', size: 512, markColor: onAccent, markScale: 1, cornerRadius: 23 },
    // Android masks an adaptive icon to its central two thirds.
    { fileName: 'adaptive-icon.png', size: 1024, markColor: onAccent, markScale: 0.62 },
    { fileName: 'notification-icon.png', size: 96, markColor: thumb, markScale: 1.25 },
];

const CanvasKit = await initializeCanvasKit();

function createPaint(color) {
    const paint = new CanvasKit.Paint();
    paint.setAntiAlias(true);
    paint.setColor(CanvasKit.parseColorString(color));
    return paint;
}

function drawIcon({ size, markColor, markScale, cornerRadius }) {
    const surface = CanvasKit.MakeSurface(size, size);
    const canvas = surface.getCanvas();
    canvas.scale(size / 100, size / 100);
    if (cornerRadius !== undefined) {
        canvas.drawRRect(
            CanvasKit.RRectXY([0, 0, 100, 100], cornerRadius, cornerRadius),
            createPaint(accent),
        );
    }
    const markPaint = createPaint(markColor);
    markPaint.setStyle(CanvasKit.PaintStyle.Stroke);
    markPaint.setStrokeWidth(7.5);
    markPaint.setStrokeCap(CanvasKit.StrokeCap.Round);
    markPaint.setStrokeJoin(CanvasKit.StrokeJoin.Round);
    canvas.concat(CanvasKit.Matrix.scaled(markScale, markScale, 50, 50));
    canvas.drawPath(CanvasKit.Path.MakeFromSVGString(MARK_SVG_PATH), markPaint);
    return surface.makeImageSnapshot().encodeToBytes();
}

for (const icon of ICONS) {
    await writeFile(path.join(ROOT_DIRECTORY, 'assets', icon.fileName), drawIcon(icon));
}
