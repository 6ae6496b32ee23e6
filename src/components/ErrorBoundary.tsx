import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { t } from '@/localisation';
import type { Unsubscribe } from '@/utility/Emitter';
import { recordError } from '@/utility/errors';
import { after } from '@/utility/timers';
import Icon from './Icon';
import { Centred } from './Layout';
import { Lettering } from './Lettering';

type Props = PropsWithChildren<{ fallback?: ReactNode }>;

interface State {
    hasError: boolean;
}

/** A render error can depend on a live value, so the children are rendered again after this delay. */
const RETRY_DELAY_MS = 5000;

function DefaultFallback(): ReactElement {
    return (
        <Centred>
            <Icon glyph={TriangleAlert} tone="amber" size={22} />
            <Lettering $size={12} $tone="secondary">{t('error-part')}</Lettering>
        </Centred>
    );
}

/** Counts an exception from rendering `children`, and renders `fallback` instead of them. */
export default class ErrorBoundary extends Component<Props, State> {
    override state: State = { hasError: false };

    private cancelRetry?: Unsubscribe;

    static getDerivedStateFromError(): State {
        return { hasError: true };
    }

    override componentDidCatch(error: unknown): void {
        recordError(error);
        this.cancelRetry?.();
        this.cancelRetry = after(RETRY_DELAY_MS, () => this.setState({ hasError: false }));
    }

    override componentWillUnmount(): void {
        this.cancelRetry?.();
    }

    override render(): ReactNode {
        const { children, fallback = <DefaultFallback /> } = this.props;
        return this.state.hasError ? fallback : children;
    }
}
