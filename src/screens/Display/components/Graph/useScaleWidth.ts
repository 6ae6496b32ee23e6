import { useCallback, useState } from 'react';
import { figureWidth } from '@/components/Figure';

const USUAL_WIDTH = figureWidth('10.0');

/**
 * The width in ems of the widest scale label that any plot has reported, and the function to
 * report one. It shrinks only when `resetKey` changes, so that the plots do not keep resizing.
 */
export default function useScaleWidth(resetKey: string): [number, (width: number) => void] {
    const [widest, setWidest] = useState({ resetKey, width: USUAL_WIDTH });
    const reportWidth = useCallback((width: number) => setWidest((current) => {
        if (current.resetKey === resetKey && current.width >= width) return current;
        return { resetKey, width: Math.max(USUAL_WIDTH, width) };
    }), [resetKey]);

    return [widest.resetKey === resetKey ? widest.width : USUAL_WIDTH, reportWidth];
}
