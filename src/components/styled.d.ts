import 'styled-components/native';
import type { Palette } from './Colors';

declare module 'styled-components/native' {
    export interface DefaultTheme extends Palette {}
}
