import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PaletteProvider } from '@/components/Colors';
import { PromptProvider } from '@/components/Prompt';
import RuntimeProvider from '@/components/RuntimeProvider';
import ScreenKeeper from '@/components/ScreenKeeper';
import Toasts from '@/components/Toasts';
import type { Runtime } from '@/runtime';
import Screens, { type ScreensProps } from '@/screens';

export default function App({ runtime, ...screensProps }: { runtime: Runtime } & ScreensProps): ReactElement {
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <RuntimeProvider runtime={runtime}>
                    <PaletteProvider>
                        <PromptProvider>
                            <Screens {...screensProps} />
                        </PromptProvider>
                        <Toasts />
                        <ScreenKeeper />
                    </PaletteProvider>
                </RuntimeProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
