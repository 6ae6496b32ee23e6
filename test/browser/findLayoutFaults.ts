/** Runs in the page: every overlap, cut figure, undersized figure and missing scale on the display. */
export default function findLayoutFaults() {
    const TOLERANCE = 1;
    const selectAll = (parent, testId) => [...parent.querySelectorAll(`[data-testid^=${testId}]`)];
    const overlaps = (a, b) => Math.min(a.right, b.right) - Math.max(a.left, b.left) > TOLERANCE
        && Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > TOLERANCE;
    const contains = (outer, inner) => inner.left >= outer.left - TOLERANCE && inner.right <= outer.right + TOLERANCE
        && inner.top >= outer.top - TOLERANCE && inner.bottom <= outer.bottom + TOLERANCE;

    /** A text with the bounds of its glyphs, which are lower than its line. */
    function measureText(element) {
        const range = document.createRange();
        range.selectNodeContents(element);
        const { left, right } = range.getBoundingClientRect();
        range.selectNodeContents(element.lastChild);
        const line = range.getBoundingClientRect();
        const { testid: testId } = element.dataset;
        const isFigure = testId === 'figure' || testId === 'value-tick';
        const fontSize = parseFloat(window.getComputedStyle(element).fontSize);
        const halfHeight = fontSize * (isFigure ? 0.36 : 0.5);
        const middle = line.top + line.height / 2;
        const box = element.getBoundingClientRect();
        return {
            text: element.textContent,
            testId,
            fontSize,
            isCut: right - left > box.width + TOLERANCE || line.height > 1.8 * fontSize,
            bounds: { left, right: Math.min(right, box.right), top: middle - halfHeight, bottom: middle + halfHeight },
        };
    }

    function findCellFaults(cell) {
        const texts = [...cell.querySelectorAll('div[dir=auto]:not([data-testid=dial-label])')]
            .filter(({ textContent }) => textContent)
            .map(measureText);
        const drawings = [...selectAll(cell, 'plot'), ...selectAll(cell, 'target-bar')].map((part) =>
            part.getBoundingClientRect(),
        );
        const scaleLabels = new Set(selectAll(cell, 'value-tick').map(({ textContent }) => textContent));

        const faults = texts.flatMap(({ text, testId, fontSize, isCut, bounds }, index) => [
            !contains(cell.getBoundingClientRect(), bounds) && `"${text}" leaves its cell`,
            isCut && /\d/.test(text) && `"${text}" is cut`,
            testId === 'figure' && fontSize < (text.includes('\'') ? 16 : 24) && `"${text}" is ${fontSize} dp`,
            testId === 'figure' && drawings.some((drawing) => overlaps(drawing, bounds)) && `"${text}" overlaps a drawing`,
            ...texts.slice(index + 1).map((other) => overlaps(bounds, other.bounds) && `"${text}" overlaps "${other.text}"`),
        ]);
        if (selectAll(cell, 'plot').length > 0 && scaleLabels.size < 2) faults.push('the scale has under two numbers');
        return faults.filter(Boolean).map((fault) => `${cell.dataset.testid}: ${fault}`);
    }

    return [...selectAll(document, 'tile-'), ...selectAll(document, 'graph-')].flatMap(findCellFaults);
}
