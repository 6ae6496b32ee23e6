import Flag from 'lucide-react-native/icons/flag';
import type { ComponentType, ReactElement } from 'react';
import Notice, { type NoticeProps } from '@/components/Notice';
import { t } from '@/localisation';
import useSenderAsTarget from '../useSenderAsTarget';

interface Props {
    container?: ComponentType<NoticeProps>;
    onDecline?(): void;
}

/** Offers the sender of Expedition's data as the command target, once there is one. */
export default function TargetOffer(props: Props): ReactElement | null {
    const { container: Container = Notice, onDecline } = props;
    const { address, isProbing, setTarget } = useSenderAsTarget();
    if (address === null) return null;

    const accept = { title: t('target-accept'), onPress: setTarget };
    return (
        <Container
            icon={Flag}
            tone="accent"
            message={t(isProbing ? 'target-probing' : 'target-offer', { address })}
            actions={onDecline ? [{ title: t('not-now'), onPress: onDecline }, accept] : [accept]}
        />
    );
}
