import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PaletteProvider } from '@/components/Colors';
import { PromptProvider } from '@/components/Prompt';
import RuntimeProvider from '@/components/RuntimeProvider';
import ScreenKeeper from '@/components/ScreenKeeper';
import Toasts from '@/components/Toasts';
import type { Runtime } from '@/runtime';
import Screens from '@/screens';

export default function App({ runtime }: { runtime: Runtime }): ReactElement {
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <RuntimeProvider runtime={runtime}>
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
