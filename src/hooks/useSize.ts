import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
    width: number;
    height: number;
}

export interface Box extends Size {
    left: number;
    top: number;
}

/** A view's size, once known, and the handler for its `onLayout`. A hidden view keeps its last size. */
export default function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
    const [size, setSize] = useState<Size | null>(null);
    const handleLayout = useCallback(({ nativeEvent: { layout: { width, height } } }: LayoutChangeEvent) => {
        if (width > 0 && height > 0) setSize({ width, height });
    }, []);
    return [size, handleLayout];
}
