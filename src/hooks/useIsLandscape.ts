import { useWindowDimensions } from 'react-native';

export default function useIsLandscape(): boolean {
    const { width, height } = useWindowDimensions();
    return width > height;
}
