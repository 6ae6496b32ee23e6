import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PaletteProvider } from '@/components/Colors';
import { PromptProvider } from '@/components/Prompt';
import RuntimeProvider from '@/components/RuntimeProvider';
import ScreenKeeper from '@/components/ScreenKeeper';
import Toasts from '@/components/Toasts';
import Screens from '@/screens';
import type { Services } from '@/services';

export default function App({ services }: { services: Services }): ReactElement {
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <RuntimeProvider services={services}>
                    <PaletteProvider>
                        <PromptProvider>
                            <Screens />
                        </PromptProvider>
                        <Toasts />
                        <ScreenKeeper />
                    </PaletteProvider>
                </RuntimeProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
