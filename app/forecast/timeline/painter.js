import { PaintStyle, Skia } from '@shopify/react-native-skia';
import { reverseBearing } from '@swellback/domain';
import memoize from 'lodash/memoize.js';
import sum from 'lodash/sum.js';

/** An arrowhead centred on the origin, pointing up. */
const ARROW_SVG_PATH = 'M 0 -7 L 4.5 6 L 0 3.2 L -4.5 6 Z';

function createPaint(color) {
    const paint = Skia.Paint();
    paint.setAntiAlias(true);
    paint.setColor(Skia.Color(color));
    return paint;
}

/** Wraps a Skia canvas in the shapes that the timeline uses. `fonts` maps a name to a font. */
export function createPainter(canvas, fonts) {
    // Glyph advances are otherwise rounded to whole points, which spaces small text unevenly.
    Object.values(fonts).forEach((font) => font.setLinearMetrics(true));
    const getPaint = memoize(createPaint);
    const arrowPath = Skia.Path.MakeFromSVGString(ARROW_SVG_PATH);
    const getTextWidth = memoize(
        (text, fontName) => sum(fonts[fontName].getGlyphWidths(fonts[fontName].getGlyphIDs(text))),
        (text, fontName) => `${fontName}/${text}`,
    );

    return {
        /** Draws `text` centred on `x`, with its baseline at `y`. */
        drawText(text, { x, y, color, fontName = 'strong' }) {
            canvas.drawText(
                text,
                x - getTextWidth(text, fontName) / 2,
                y,
                getPaint(color),
                fonts[fontName],
            );
        },

        /** Draws a rectangle centred on `x`. */
        drawBox({ x, top, width, height, radius = 0, color }) {
            const rect = Skia.XYWHRect(x - width / 2, top, width, height);
            canvas.drawRRect(Skia.RRectXY(rect, radius, radius), getPaint(color));
        },

        drawCircle({ x, y, radius, color }) {
            canvas.drawCircle(x, y, radius, getPaint(color));
        },

        /** Draws an arrow that points where a wind or swell coming from `fromDeg` is going. */
        drawArrow({ x, y, fromDeg, color }) {
            canvas.save();
            canvas.translate(x, y);
            canvas.rotate(reverseBearing(fromDeg), 0, 0);
            canvas.drawPath(arrowPath, getPaint(color));
            canvas.restore();
        },

        /** Strokes `svgPath` when `strokeWidth` is given, and fills it otherwise. */
        drawPath(svgPath, { color, strokeWidth }) {
            const paint = createPaint(color);
            if (strokeWidth) {
                paint.setStyle(PaintStyle.Stroke);
                paint.setStrokeWidth(strokeWidth);
            }
            canvas.drawPath(Skia.Path.MakeFromSVGString(svgPath), paint);
        },
    };
}
