import BottomSheet, {
    BottomSheetBackdrop, type BottomSheetBackdropProps, useBottomSheet,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { t } from '@/localisation';
import AlarmBanner from './AlarmBanner';
import Button from './Button';
import { InSheetContext } from './Input';
import { Fill } from './Layout';
import { Header } from './Screen';
import Touchable from './Touchable';

interface Props {
    title: string;
    action?: ReactNode;
    maxWidth?: number;
    onBack?(): void;
}

const MAX_HEIGHT = 720;
const OPENING = { duration: 180 };

/** The library's own backdrop press has no bounce protection. */
function Backdrop(props: BottomSheetBackdropProps): ReactElement {
    const { close } = useBottomSheet();
    return (
        <BottomSheetBackdrop
            {...props}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            opacity={0.6}
            pressBehavior="none"
            accessible={false}
            accessibilityRole="none"
        >
            <Touchable style={StyleSheet.absoluteFill} aria-label={t('close')} onPress={close} />
        </BottomSheetBackdrop>
    );
}

/** A bottom sheet that is a route of its own, so that Back closes it. */
export default function Sheet({ title, action, maxWidth = 640, onBack, children }: PropsWithChildren<Props>): ReactElement {
    const navigation = useNavigation();
    const theme = useTheme();
    const insets = useSafeAreaInsets();
    const { width, height } = useWindowDimensions();
    const snapPoints = useMemo(() => [Math.min(MAX_HEIGHT + insets.bottom, height - insets.top - 8)], [height, insets]);
    const margin = Math.max(insets.left, insets.right, (width - maxWidth) / 2);

    const handleClose = (): void => {
        if (navigation.isFocused()) navigation.goBack();
    };

    // `maxHeight` bounds the content before the sheet's first layout. Without it a virtualized list renders every row.
    return (
        <BottomSheet
            snapPoints={snapPoints}
            topInset={insets.top}
            animationConfigs={OPENING}
            enableDynamicSizing={false}
            enableContentPanningGesture={false}
            enablePanDownToClose
            overDragResistanceFactor={0}
            keyboardBlurBehavior="restore"
            accessible={false}
            backdropComponent={Backdrop}
            style={{ marginHorizontal: margin }}
            backgroundStyle={{ backgroundColor: theme.sheet }}
            handleIndicatorStyle={{ backgroundColor: theme.pressed }}
            onClose={handleClose}
        >
            <Fill role="dialog" aria-label={title} style={{ paddingBottom: insets.bottom, maxHeight: snapPoints[0] }}>
                <Header
                    title={title}
                    onBack={onBack}
                    action={<>{action}<Button variant="plain" title={t('done')} onPress={handleClose} /></>}
                />
                <AlarmBanner />
                <InSheetContext value>{children}</InSheetContext>
            </Fill>
        </BottomSheet>
    );
}
